import { expect, it } from 'vitest';
import { removeNpmVariables } from './removeNpmVariables';

it('removes what npm run adds and keeps the rest', () => {
    const environment = {
        npm_config_prefix: '/usr',
        INIT_CWD: '/a',
        EDITOR: 'vi',
        PATH: '/a/node_modules/.bin:/usr/bin',
    };

    expect(removeNpmVariables(environment)).toEqual({ EDITOR: 'vi', PATH: '/usr/bin' });
});
