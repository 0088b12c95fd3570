export const moreStrings = {
    title: 'More',
};
