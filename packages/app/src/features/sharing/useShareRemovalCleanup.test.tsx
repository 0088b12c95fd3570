import { renderPairedApp } from '@test/renderApp';
import { waitFor } from '@testing-library/react-native';
import { z } from 'zod';

it('forgets a cached diff when a directory stops being shared', async () => {
    const directories = [{ path: '/shop', label: 'shop' }];
    const { runtime, daemon } = await renderPairedApp({ 'share.list': { directories } });
    const [{ cache }] = runtime.computers.listComputers();
    await waitFor(() => expect(cache.readValue('["share.list",{}]', z.unknown())).toBeDefined());
    cache.writeSnapshot('["git.diff",{}]', 'secret line');
    cache.flushSnapshots();

    directories.pop();
    daemon.sendEvent('share.update', {});

    await waitFor(() => expect(cache.readValue('["git.diff",{}]', z.unknown())).toBeUndefined());
});
