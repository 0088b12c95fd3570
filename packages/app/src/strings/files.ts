export const fileStrings = {
    title: 'Files',
};

export const fileErrorStrings = {};
