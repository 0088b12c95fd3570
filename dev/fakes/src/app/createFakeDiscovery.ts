import type { DiscoveredComputer, Discovery, DiscoveryListener } from '@/services';

export interface FakeDiscovery extends Discovery {
    announceComputers(computers: DiscoveredComputer[]): void;
    failScans(): void;
}

export function createFakeDiscovery(): FakeDiscovery {
    const listeners = new Set<DiscoveryListener>();
    let announcedComputers: DiscoveredComputer[] = [];
    return {
        startScan: (listener) => {
            listeners.add(listener);
            const timer = setTimeout(() => listener.onComputersChange(announcedComputers));
            return () => {
                clearTimeout(timer);
                listeners.delete(listener);
            };
        },
        announceComputers: (computers) => {
            announcedComputers = computers;
            listeners.forEach((listener) => listener.onComputersChange(computers));
        },
        failScans: () => listeners.forEach((listener) => listener.onError()),
    };
}
