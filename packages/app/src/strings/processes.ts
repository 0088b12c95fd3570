export const processStrings = {
    title: 'Processes',
};

export const processErrorStrings = {};
