export const gitStrings = {
    title: 'Git',
};

export const gitErrorStrings = {};
