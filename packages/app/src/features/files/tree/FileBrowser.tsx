import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { SearchField } from '@/components/SearchField';
import { SearchHeader } from '@/components/SearchHeader';
import { TourTarget } from '@/features/tours/TourTarget';
import { fileStrings } from '@/strings/files';
import { FileSearchResults } from './FileSearchResults';
import { FileTree } from './FileTree';
import { useFileTree } from './useFileTree';

interface FileBrowserProps {
    rootPaths: string[];
    /** The directory to search. By default, every shared directory is searched. */
    searchPath?: string;
    onOpen: (path: string) => void;
}

/** A search field above either the tree or the search results. */
export function FileBrowser({ rootPaths, searchPath, onOpen }: FileBrowserProps): ReactNode {
    const tree = useFileTree(rootPaths);
    const [searchText, setSearchText] = useState('');

    function openPath(path: string): void {
        Keyboard.dismiss();
        onOpen(path);
    }

    return (
        <>
            <SearchHeader>
                <TourTarget hintId="fileSearch">
                    <SearchField label={fileStrings.search} text={searchText} onChangeText={setSearchText} />
                </TourTarget>
            </SearchHeader>
            {searchText.trim() === '' ? (
                <FileTree tree={tree} onOpen={openPath} />
            ) : (
                <FileSearchResults text={searchText.trim()} searchPath={searchPath} onOpen={openPath} />
            )}
        </>
    );
}
