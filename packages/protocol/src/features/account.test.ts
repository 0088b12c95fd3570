import { expect, it } from 'vitest';
import { COMPRESSION_THRESHOLD_BYTES } from '../channel/frames';
import { serverUrlSchema } from './account';

it.each([
    ['https://relay.example.test/', 'https://relay.example.test'],
    ['https://example.test:8443/sidedesk', 'https://example.test:8443/sidedesk'],
    ['http://192.168.1.20:7431', 'http://192.168.1.20:7431'],
])('parses the server URL %s as %s', (url, expectedUrl) => {
    expect(serverUrlSchema.parse(url)).toBe(expectedUrl);
});

it.each([
    'relay.example.test',
    'http://relay.example.test',
    'http://10.0.0.1.example.test',
    'https://user:password@example.test',
    'https://example.test/?query',
])('refuses the server URL %s', (url) => {
    expect(serverUrlSchema.safeParse(url).success).toBe(false);
});

it('refuses a server URL long enough to get its frame compressed', () => {
    const url = `https://example.test/${'a'.repeat(COMPRESSION_THRESHOLD_BYTES / 2)}`;

    expect(serverUrlSchema.safeParse(url).success).toBe(false);
});
