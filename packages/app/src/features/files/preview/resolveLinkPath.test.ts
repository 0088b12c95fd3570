import { resolveLinkPath } from './resolveLinkPath';

const POSIX_BASE = { documentPath: '/shop/docs/guide.md', rootPath: '/shop' };

it.each([
    ['img/a%20b.png', '/shop/docs/img/a b.png'],
    ['../README.md#usage', '/shop/README.md'],
    ['./logo.png?raw=true', '/shop/docs/logo.png'],
    ['/src/', '/shop/src'],
    ['100%.png', '/shop/docs/100%.png'],
    ['../../../../notes.txt', '/notes.txt'],
])('resolves %s to %s', (href, expectedPath) => {
    expect(resolveLinkPath(href, POSIX_BASE)).toBe(expectedPath);
});

it('keeps the separator of a Windows path', () => {
    const base = { documentPath: 'C:\\shop\\docs\\guide.md', rootPath: 'C:\\shop' };

    expect(resolveLinkPath('../src/cart.js', base)).toBe('C:\\shop\\src\\cart.js');
});

it.each(['https://example.com/a.png', '//example.com/a.png', 'mailto:ada@example.com'])(
    'has no path for %s',
    (href) => {
        expect(resolveLinkPath(href, POSIX_BASE)).toBeUndefined();
    },
);
