import { type ErrorCode, toProtocolError } from '@sidedesk/protocol';
import { connectionErrorStrings } from './connection';
import { pairingErrorStrings } from './pairing';
import { questionErrorStrings } from './questions';
import { sessionErrorStrings } from './sessions';

export const errorStrings: Record<ErrorCode, string> = {
    ...connectionErrorStrings,
    ...pairingErrorStrings,
    ...questionErrorStrings,
    ...sessionErrorStrings,
};

export function describeError(error: unknown): string {
    return errorStrings[toProtocolError(error).code];
}
