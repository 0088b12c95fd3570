import type { Finding } from './finding';

export function describeDevices(devices: { isConnected: boolean }[]): Finding {
    if (devices.length === 0) {
        return { summary: 'none paired', remedy: 'Pair your phone with "sidedesk pair".' };
    }
    const connectedCount = devices.filter(({ isConnected }) => isConnected).length;
    return { summary: `${devices.length} paired, ${connectedCount} connected` };
}

export function describeSharedDirectories(directories: { path: string }[]): Finding {
    return directories.length === 0
        ? { summary: 'none', remedy: 'Share a project folder with "sidedesk share add <folder>".' }
        : { summary: directories.map(({ path }) => path).join(', ') };
}
