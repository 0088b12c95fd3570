import { styleText } from 'node:util';
import { Command } from 'commander';
import type { ControlClient } from '../control/ControlClient';
import type { PairingFailureCode, PairingProgress } from '../pairing/PairingWindow';
import { DISK_FULL_MESSAGE } from '../systemErrors';
import type { CliContext } from './cliContext';
import { formatAddressList } from './output';

const FAILURE_MESSAGES: Record<PairingFailureCode, string> = {
    disk_full: DISK_FULL_MESSAGE,
    pairing_attempts_exhausted: 'Pairing failed after five wrong codes. Run "sidedesk pair" for a new code.',
    pairing_cancelled: 'Pairing was cancelled. Nothing was stored.',
    pairing_expired: 'The code expired. Run "sidedesk pair" for a new one.',
};

/** Rewrites the terminal's last line. Prints nothing into a file or pipe. */
function writeStatusLine(text: string): void {
    if (process.stdout.isTTY) {
        process.stdout.write(`\r\x1b[K${text}`);
    }
}

function formatTimeRemaining(expiresAt: number): string {
    return `The code expires in ${Math.max(0, Math.round((expiresAt - Date.now()) / 1000))} s.`;
}

/** Prints the code, then the words. Rejects with a message for the user when pairing fails. */
export async function pairDevice(control: ControlClient, signal = new AbortController().signal): Promise<void> {
    const { computerName, addresses } = await control.sendRequest('status.get');
    let countdownTimer: NodeJS.Timeout | undefined;

    function printProgress(progress: PairingProgress): void {
        writeStatusLine('');
        switch (progress.type) {
            case 'code':
                console.log(`\nOpen Sidedesk on your phone, choose "${computerName}" and enter this code:`);
                console.log(`\n    ${styleText('bold', progress.code)}\n`);
                console.log(`If this computer is not listed, enter its address: ${formatAddressList(addresses)}`);
                if (!process.stdout.isTTY) {
                    console.log(formatTimeRemaining(progress.expiresAt));
                }
                countdownTimer = setInterval(() => writeStatusLine(formatTimeRemaining(progress.expiresAt)), 250);
                break;
            case 'failedAttempt':
                console.log(
                    `Wrong code from ${progress.remoteAddress}. Attempts left: ${progress.remainingAttemptCount}.`,
                );
                break;
            case 'words':
                clearInterval(countdownTimer);
                console.log(`\n"${progress.deviceName}" entered the code. Check that it shows these words:`);
                console.log(`\n    ${styleText('bold', progress.words.join('  '))}\n`);
                console.log('If it does, tap "Words match" there. If not, press Ctrl-C.');
                break;
        }
    }

    const outcome = await control
        .sendRequest('pairing.run', undefined, { reportProgress: printProgress, signal })
        .finally(() => {
            clearInterval(countdownTimer);
            writeStatusLine('');
        });
    if (outcome.type === 'failed') {
        throw new Error(FAILURE_MESSAGES[outcome.code]);
    }
    console.log(`\nPaired with "${outcome.device.name}". To undo this: sidedesk devices revoke ${outcome.device.id}`);
}

export function createPairCommand({ control }: CliContext): Command {
    return new Command('pair').description('pair a phone or tablet').action(() => pairDevice(control));
}
