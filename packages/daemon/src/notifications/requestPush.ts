import { type Alert, pushEndpoints, type PushSubscription, type ServerEndpointBody } from '@sidedesk/protocol';

const REQUEST_TIMEOUT_MS = 10_000;
const HTTP_GONE = 410;

/** Asks the server for a generic push. Rejects after a failure that a retry may overcome. */
export async function requestPush(
    { serverUrl, handle }: PushSubscription,
    { kind, sessionId }: Alert,
): Promise<'sent' | 'unknown_handle'> {
    const { method, url } = pushEndpoints.sendPush;
    const body: ServerEndpointBody<'sendPush'> = { handle, kind, sessionId };
    const response = await fetch(serverUrl + url, {
        method,
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
        redirect: 'error',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (response.status === HTTP_GONE) {
        return 'unknown_handle';
    }
    if (!response.ok) {
        throw new Error(`${method} ${url} returned status ${response.status}`);
    }
    return 'sent';
}
