export const fileErrorCodes = [] as const;

export const fileMethods = {};

export const fileEvents = {};

export const fileDeviceEvents = {};
