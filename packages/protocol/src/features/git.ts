export const gitErrorCodes = [] as const;

export const gitMethods = {};

export const gitEvents = {};

export const gitDeviceEvents = {};
