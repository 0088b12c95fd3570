import { RelayLink, type RelayLinkServices, type RelayStatus } from './RelayLink';
import type { RelayTokenStore } from './RelayTokenStore';

/** Keeps one link to each server for which a device has a relay token, and none otherwise. */
export class RelayLinks {
    private readonly linksByServerUrl = new Map<string, RelayLink>();
    private scheduledUpdate?: NodeJS.Immediate;

    constructor(
        private readonly tokens: RelayTokenStore,
        private readonly services: RelayLinkServices,
    ) {}

    /** Deferred, so that a relayed device is sent its reply or `unpaired` before the relay disconnects it. */
    scheduleUpdate(): void {
        clearImmediate(this.scheduledUpdate);
        this.scheduledUpdate = setImmediate(() => this.updateLinks());
    }

    listStatuses(): RelayStatus[] {
        return [...this.linksByServerUrl.values()].map((link) => link.getStatus());
    }

    stop(): void {
        clearImmediate(this.scheduledUpdate);
        this.linksByServerUrl.forEach((link) => link.stop());
    }

    private updateLinks(): void {
        const serverUrls = this.tokens.listServerUrls();
        for (const [serverUrl, link] of this.linksByServerUrl) {
            link.setTokenHashes(this.tokens.listTokenHashes(serverUrl));
            if (!serverUrls.includes(serverUrl)) {
                link.stop();
                this.linksByServerUrl.delete(serverUrl);
            }
        }
        for (const serverUrl of serverUrls.filter((url) => !this.linksByServerUrl.has(url))) {
            const link = new RelayLink(this.services, serverUrl, this.tokens.listTokenHashes(serverUrl));
            this.linksByServerUrl.set(serverUrl, link);
            link.start();
        }
    }
}
