export const processErrorCodes = [] as const;

export const processMethods = {};

export const processEvents = {};

export const processDeviceEvents = {};
