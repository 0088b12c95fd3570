import { join } from 'node:path';
import { writeFileWithParents } from '@sidedesk/harness/testHome';
import type { PhonePage } from './PhonePage';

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

    /** Expands each directory of `relativePath`, then opens the file. */
    async openFile(relativePath) {
        await this.phone.openTab('Files');
        for (const name of relativePath.split('/')) {
            await this.phone.tapButton(name);
        }
    }
}
