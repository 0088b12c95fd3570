import { createRequire } from 'node:module';

export const EXPO_CLI_PATH: string = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps the Expo CLI from contacting Expo's servers and from announcing itself on the network. */
export const EXPO_ENVIRONMENT: NodeJS.ProcessEnv = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
};
