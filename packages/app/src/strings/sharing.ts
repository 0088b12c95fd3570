export const sharingStrings = {
    folder: 'Folder',
    chooseFolder: 'Choose a folder',
    formatOpenFolder: (label: string): string => `Show folders in ${label}`,
    parentFolder: 'Up one level',
    noSubfolders: 'No folders inside this one',
    showMore: 'Show more',
    formatFolderLimit: (count: number): string => `Only the first ${count} folders are listed.`,
    noFolderTitle: 'No shared folders',
    noFolderDescription: 'On your computer, run “sidedesk share add” with the folder of a project.',
    notSharedDescription: 'This is outside your shared folders. To see it, run “sidedesk share add” on your computer.',
};
