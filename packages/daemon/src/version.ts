import packageManifest from '../package.json' with { type: 'json' };

export const DAEMON_VERSION: string = packageManifest.version;
