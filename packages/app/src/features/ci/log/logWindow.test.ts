import { addLogPage, getNewerPosition, getOlderPosition, listLogRows, MAX_WINDOW_LINE_COUNT } from './logWindow';

/** A page with one line for each byte. */
function createPage(startOffset, endOffset, overrides) {
    const lines = Array.from({ length: endOffset - startOffset }, () => []);
    return { revision: 'a', startOffset, endOffset, continuation: 'stored', lines, ...overrides };
}

it('drops the newest pages while paging back', () => {
    let logWindow = addLogPage(undefined, { type: 'end' }, createPage(49_000, 50_000, { continuation: 'none' }));

    for (let position = getOlderPosition(logWindow); position; position = getOlderPosition(logWindow)) {
        logWindow = addLogPage(logWindow, position, createPage(position.offset - 1000, position.offset));
    }

    const rowCount = listLogRows(logWindow.pages).length;
    expect(rowCount).toBeLessThanOrEqual(MAX_WINDOW_LINE_COUNT);
    expect(getNewerPosition(logWindow)).toEqual({ type: 'after', revision: 'a', offset: rowCount });
});

it('does not accumulate the empty pages of polls', () => {
    let logWindow = addLogPage(undefined, { type: 'end' }, createPage(0, 5));

    for (let pollCount = 0; pollCount < 3; pollCount += 1) {
        logWindow = addLogPage(logWindow, getNewerPosition(logWindow), createPage(5, 5));
    }

    expect(logWindow.pages).toHaveLength(2);
});

it('discards the pages of an earlier revision', () => {
    const logWindow = addLogPage(undefined, { type: 'end' }, createPage(0, 5));
    const page = createPage(0, 7, { revision: 'b' });

    expect(addLogPage(logWindow, getNewerPosition(logWindow), page).pages).toEqual([page]);
});
