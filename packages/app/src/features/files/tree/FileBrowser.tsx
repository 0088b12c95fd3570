import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SearchField } from '@/components/SearchField';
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
        <View style={styles.browser}>
            <View style={styles.search}>
                <TourTarget hintId="fileSearch">
                    <SearchField label={fileStrings.search} text={searchText} onChangeText={setSearchText} />
                </TourTarget>
            </View>
            {searchText.trim() === '' ? (
                <FileTree tree={tree} onOpen={openPath} />
            ) : (
                <FileSearchResults text={searchText.trim()} searchPath={searchPath} onOpen={openPath} />
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    browser: { flex: 1, width: '100%', maxWidth: theme.maxContentWidth, alignSelf: 'center' },
    search: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.md },
}));
