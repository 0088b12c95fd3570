import { format } from 'node:util';
import { runCleanups } from '@sidedesk/harness/cleanups';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

/** Frames arrive over a real socket, so their state updates cannot be wrapped in `act`. */
const ACT_WARNING_PATTERN = /not wrapped in act|not configured to support act/;

const warnings = [];

beforeEach(() => {
    for (const level of ['warn', 'error']) {
        jest.spyOn(console, level).mockImplementation((...parts) => warnings.push(format(...parts)));
    }
});

afterEach(async () => {
    await runCleanups();
    jest.restoreAllMocks();
    expect(warnings.splice(0).filter((warning) => !ACT_WARNING_PATTERN.test(warning))).toEqual([]);
});
