import { expect, it } from 'vitest';
import { parseAddress } from './parseAddress';

it.each([
    ['192.0.2.1:9000', '192.0.2.1', 9000],
    ['  192.0.2.1 : 9000\n', '192.0.2.1', 9000],
    ['WS://studio.local:9000/', 'studio.local', 9000],
    ['studio', 'studio', 7420],
    ['2001:db8::1', '2001:db8::1', 7420],
    ['[2001:db8::1]', '2001:db8::1', 7420],
    ['ws://[::1]:9000', '::1', 9000],
    ['１９２.０.２.１：９０００', '192.0.2.1', 9000],
])('parses %j', (addressText, host, port) => {
    expect(parseAddress(addressText)).toEqual({ host, port });
});

it.each([
    '',
    ':7420',
    '192.168.1',
    '192.168.1.999',
    'my computer',
    'studio:0',
    'studio:70000',
    'studio:http',
    'a/b',
    '[::zz]',
])('rejects %j', (addressText) => {
    expect(() => parseAddress(addressText)).toThrow(RangeError);
});
