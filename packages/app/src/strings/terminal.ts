export const terminalStrings = {
    title: 'Terminal',
};

export const terminalErrorStrings = {};
