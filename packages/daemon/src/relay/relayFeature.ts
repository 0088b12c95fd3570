import type { relayMethods } from '@sidedesk/protocol';
import type { RequestHandlers } from '../transport/handlers';
import type { RelayTokenStore } from './RelayTokenStore';

export interface RelayFeature {
    requestHandlers: RequestHandlers<typeof relayMethods>;
}

export function createRelayFeature(tokens: RelayTokenStore): RelayFeature {
    return {
        requestHandlers: {
            'relay.enable': ({ serverUrl }, { device }) => ({ relayToken: tokens.issueToken(device.id, serverUrl) }),
            'relay.disable': (_params, { device }) => {
                tokens.deleteToken(device.id);
                return {};
            },
        },
    };
}
