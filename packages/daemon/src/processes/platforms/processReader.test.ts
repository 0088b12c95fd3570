import { inspect } from 'node:util';
import { expect, it } from 'vitest';
import { runSystemTool } from './processReader';

it('reports a system tool that is not installed', async () => {
    await expect(runSystemTool('sidedesk-missing-tool', [])).rejects.toMatchObject({ code: 'process_tool_missing' });
});

it("keeps a failed tool's output out of its error", async () => {
    const error = await runSystemTool('sh', ['-c', 'echo secret; exit 2']).catch((reason) => reason);

    expect(error.code).toBe(2);
    expect(inspect(error)).not.toContain('secret');
});
