import { resolveFileReference } from './chatPaths';

it.each([
    ['src/cart.js', '/shop/src/cart.js'],
    ['./src/cart.js:12', '/shop/src/cart.js'],
    ['/home/ada/My Shop/cart.js#L3', '/home/ada/My Shop/cart.js'],
    ['C:\\shop\\cart.js', 'C:\\shop\\cart.js'],
    ['node src/cart.js', undefined],
    ['https://example.com/cart.js', undefined],
    ['items.length', undefined],
])('resolves %s to %s', (text, expectedPath) => {
    expect(resolveFileReference(text, '/shop')).toBe(expectedPath);
});
