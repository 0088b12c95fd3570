export const ciStrings = {
    title: 'CI/CD',
};

export const ciErrorStrings = {};
