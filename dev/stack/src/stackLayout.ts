import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_DIRECTORY: string = fileURLToPath(new URL('../../..', import.meta.url));
export const DEV_STATE_DIRECTORY: string = join(REPOSITORY_DIRECTORY, '.dev');
export const DAEMON_STATE_DIRECTORY: string = join(DEV_STATE_DIRECTORY, 'daemon');
export const SAMPLE_REPOSITORY_DIRECTORY: string = join(DEV_STATE_DIRECTORY, 'corner-shop');

/** Added to every port, so that two checkouts can run side by side. */
const PORT_OFFSET = Number(process.env.SIDEDESK_DEV_PORT_OFFSET ?? 0);

/** The ports of daemon and server differ from their defaults, so that real ones can run at the same time. */
export const DEV_PORTS = {
    daemon: 7421 + PORT_OFFSET,
    server: 7431 + PORT_OFFSET,
    deviceMetro: 8081 + PORT_OFFSET,
    preview: 8082 + PORT_OFFSET,
};
