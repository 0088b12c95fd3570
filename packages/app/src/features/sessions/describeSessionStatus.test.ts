import { createSession } from '@test/sessionFixtures';
import { describeSessionStatus } from './describeSessionStatus';

it.each([
    [{ cause: 'signed_out' }, 'Signed out'],
    [{ cause: 'quota', resetsAt: new Date(2030, 4, 6, 17, 0).getTime() }, 'Usage limit reached · Resets 6 May, 17:00'],
])('names the cause of the failure %j', (failure, expectedText) => {
    expect(describeSessionStatus(createSession({ failure }))).toBe(expectedText);
});
