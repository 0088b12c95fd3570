import { linuxProcessReader } from './linuxProcessReader';
import { macosProcessReader } from './macosProcessReader';
import type { ProcessReader } from './processReader';
import { windowsProcessReader } from './windowsProcessReader';

export function getProcessReader(platform: NodeJS.Platform): ProcessReader {
    switch (platform) {
        case 'darwin':
            return macosProcessReader;
        case 'win32':
            return windowsProcessReader;
        default:
            return linuxProcessReader;
    }
}
