import { type ErrorCode, toProtocolError } from '@sidedesk/protocol';
import { ciErrorStrings } from './ci';
import { connectionErrorStrings } from './connection';
import { fileErrorStrings } from './files';
import { gitErrorStrings } from './git';
import { notificationErrorStrings } from './notifications';
import { pairingErrorStrings } from './pairing';
import { processErrorStrings } from './processes';
import { questionErrorStrings } from './questions';
import { sessionErrorStrings } from './sessions';
import { accountErrorStrings } from './subscription';
import { terminalErrorStrings } from './terminal';

export const errorStrings: Record<ErrorCode, string> = {
    ...accountErrorStrings,
    ...connectionErrorStrings,
    ...notificationErrorStrings,
    ...pairingErrorStrings,
    ...questionErrorStrings,
    ...ciErrorStrings,
    ...fileErrorStrings,
    ...gitErrorStrings,
    ...processErrorStrings,
    ...terminalErrorStrings,
    ...sessionErrorStrings,
};

export function describeError(error: unknown): string {
    return errorStrings[toProtocolError(error).code];
}
