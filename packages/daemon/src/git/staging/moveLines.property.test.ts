import { readFileSync } from 'node:fs';
import { startWithRepository } from '@sidedesk/harness/testRepository';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const PARAMETERS = { seed: 20_250_611, numRuns: 15 };
/** Texts that resemble patch syntax, end in spaces, or are not UTF-8. Each character stands for one byte. */
const LINE_TEXTS = ['', 'const total = 1;', '-- a/f', '++ b/f', '@@ -1 +1 @@', '\\ No newline', 'x  ', 'caf\xe9'];

const lineArbitrary = fc.record({
    kind: fc.constantFrom('ctx', 'add', 'del'),
    text: fc.constantFrom(...LINE_TEXTS),
    isSelected: fc.boolean(),
});

/** An edit as a list of lines. Each line holds its own id, so the expected index is known without git's diff. */
const editArbitrary = fc
    .record({
        lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 30, size: 'max' }),
        lineEnding: fc.constantFrom('\n', '\r\n'),
        hasFinalNewline: fc.boolean(),
    })
    .filter(({ lines }) => lines.some(({ kind, isSelected }) => kind !== 'ctx' && isSelected))
    .map((edit) => ({ ...edit, lines: edit.lines.map((line, id) => ({ ...line, id })) }));

function formatLine({ text, id }) {
    return `${text}<${id}>${text}`;
}

function formatSide({ lines, lineEnding, hasFinalNewline }, absentKind) {
    const sideLines = lines.filter(({ kind }) => kind !== absentKind);
    const content = sideLines.map((line) => formatLine(line) + lineEnding).join('');
    // A context line that lost its newline on one side would no longer be a context line.
    return hasFinalNewline || sideLines.at(-1)?.kind === 'ctx' ? content : content.slice(0, -lineEnding.length);
}

/** Runs `checkResult` after the selected lines of each random edit were staged. */
async function assertAfterStaging(checkResult) {
    const { client, repository, repositoryClient } = await startWithRepository();
    let fileCount = 0;

    const property = fc.asyncProperty(editArbitrary, async (edit) => {
        fileCount += 1;
        const name = `${fileCount}.txt`;
        const [oldContent, newContent] = [formatSide(edit, 'add'), formatSide(edit, 'del')];
        repository.commitFiles({ [name]: Buffer.from(oldContent, 'latin1') });
        repository.writeFiles({ [name]: Buffer.from(newContent, 'latin1') });

        async function moveLines(from, isRowSelected) {
            const { diffId, rows } = await repositoryClient.readDiff(name, from);
            const changeIndexes = rows
                .filter((row) => row.changeIndex !== undefined && isRowSelected(row))
                .map((row) => row.changeIndex);
            await client.sendRequest('git.moveLines', { path: repository.getPath(name), from, diffId, changeIndexes });
        }

        await moveLines('unstaged', (row) => edit.lines[/<(\d+)>/.exec(row.text)[1]].isSelected);
        await checkResult({ repository, name, edit, oldContent, newContent, moveLines });
    });
    await fc.assert(property, PARAMETERS);
}

it('stores exactly the selected changes, in the order of both files', () =>
    assertAfterStaging(({ repository, name, edit }) => {
        const expectedLines = edit.lines.filter(
            ({ kind, isSelected }) => kind === 'ctx' || isSelected === (kind === 'add'),
        );
        const indexedLines = repository
            .readIndexedFile(name)
            .split(edit.lineEnding)
            .filter((text, index, texts) => text !== '' || index < texts.length - 1);

        expect(indexedLines.toSorted()).toEqual(expectedLines.map(formatLine).toSorted());
        for (const absentKind of ['add', 'del']) {
            const sideLines = expectedLines.filter(({ kind }) => kind !== absentKind).map(formatLine);
            expect(indexedLines.filter((text) => sideLines.includes(text))).toEqual(sideLines);
        }
    }));

it('restores the index on unstaging, and never changes the working tree', () =>
    assertAfterStaging(async ({ repository, name, oldContent, newContent, moveLines }) => {
        const contentAfterStaging = readFileSync(repository.getPath(name), 'latin1');

        await moveLines('staged', () => true);

        expect(repository.readIndexedFile(name)).toBe(oldContent);
        expect([contentAfterStaging, readFileSync(repository.getPath(name), 'latin1')]).toEqual([
            newContent,
            newContent,
        ]);
    }));
