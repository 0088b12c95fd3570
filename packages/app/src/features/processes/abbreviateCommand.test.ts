import { abbreviateCommand } from './abbreviateCommand';

it.each([
    ['/usr/bin/node /home/ada/shop/node_modules/.bin/vite --port 5173', 'node vite --port 5173'],
    ['"C:\\Program Files\\nodejs\\node.exe" C:\\shop\\server.js', 'node.exe server.js'],
    ['node api/index.js', 'node api/index.js'],
])('abbreviates %s', (command, expectedText) => {
    expect(abbreviateCommand(command)).toBe(expectedText);
});
