import { join } from 'node:path';
import { writeFileWithParents } from '@sidedesk/harness/testHome';
import type { PhonePage } from './PhonePage';

const UNSTALLED_MESSAGE_COUNT = 40;

/** Runs in the page. Sends `passedCount` more messages, and queues later ones until the result is called. */
function holdSocketMessages(passedCount) {
    const { send } = WebSocket.prototype;
    const heldMessages = [];
    let messageCount = 0;
    WebSocket.prototype.send = function (data) {
        messageCount += 1;
        if (messageCount <= passedCount) {
            send.call(this, data);
        } else {
            heldMessages.push({ socket: this, data });
        }
    };
    return () => {
        WebSocket.prototype.send = send;
        heldMessages.forEach(({ socket, data }) => socket.send(data));
    };
}

/** The Files tab and the shared directory behind it. Paths are relative to that directory. */
export class FilesPage {
    constructor(
        private readonly phone: PhonePage,
        private readonly sharedDirectory: string,
    ) {}

    get preview() {
        return this.phone.page.getByTitle('File preview').filter({ visible: true }).contentFrame();
    }

    getPath(relativePath) {
        return join(this.sharedDirectory, relativePath);
    }

    writeFile(relativePath, content) {
        writeFileWithParents(this.getPath(relativePath), content);
    }

    /** Stalls the next large transfer partway, by holding back the app's requests until the result is called. */
    async stallNextTransfer() {
        const releaseHandle = await this.phone.page.evaluateHandle(holdSocketMessages, UNSTALLED_MESSAGE_COUNT);
        return () => releaseHandle.evaluate((releaseMessages) => releaseMessages());
    }

    /** Expands each directory of `relativePath`, then opens the file. */
    async openFile(relativePath) {
        await this.phone.openTab('Files');
        for (const name of relativePath.split('/')) {
            await this.phone.tapButton(name);
        }
    }
}
