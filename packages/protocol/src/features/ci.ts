export const ciErrorCodes = [] as const;

export const ciMethods = {};

export const ciEvents = {};

export const ciDeviceEvents = {};
