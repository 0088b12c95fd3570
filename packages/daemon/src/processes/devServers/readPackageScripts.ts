import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getErrorMessage, type PackageScript, ProtocolError } from '@sidedesk/protocol';
import { z } from 'zod';
import type { SharedDirectories } from '../../sharing/SharedDirectories';
import { detectPackageManager } from './detectPackageManager';

const MAX_MANIFEST_BYTES = 256 * 1024;

const manifestSchema = z.object({
    scripts: z.record(z.string(), z.unknown()).nullish(),
    packageManager: z.string().optional().catch(undefined),
});

export interface ExecutableScript extends PackageScript {
    program: string;
    args: string[];
}

async function readManifest(path: string): Promise<z.infer<typeof manifestSchema>> {
    const stats = statSync(path, { throwIfNoEntry: false });
    if (!stats?.isFile()) {
        throw new ProtocolError('package_json_missing', `path "${path}" is not a file`);
    }
    if (stats.size > MAX_MANIFEST_BYTES) {
        throw new ProtocolError('package_json_too_large', `path "${path}" exceeds ${MAX_MANIFEST_BYTES} bytes`);
    }
    // TextDecoder removes a byte order mark.
    const text = new TextDecoder().decode(await readFile(path));
    try {
        return manifestSchema.parse(JSON.parse(text));
    } catch (error) {
        const message = error instanceof z.ZodError ? z.prettifyError(error) : getErrorMessage(error);
        throw new ProtocolError('package_json_invalid', message);
    }
}

/** A name that starts with "//" is a comment by convention, and one that starts with "-" would be read as an option. */
function isScriptName(name: string): boolean {
    return name !== '' && !name.startsWith('//') && !name.startsWith('-');
}

function quoteForDisplay(argument: string): string {
    return /^[\w:./@+-]+$/.test(argument) ? argument : `'${argument.replaceAll("'", "'\\''")}'`;
}

/** A script's name is passed to the package manager as one argument, with no shell involved. */
export async function readPackageScripts(
    sharedDirectories: SharedDirectories,
    directory: string,
): Promise<ExecutableScript[]> {
    const manifest = await readManifest(sharedDirectories.resolveSharedPath(join(directory, 'package.json')));
    const program = detectPackageManager(directory, manifest.packageManager);
    return Object.entries(manifest.scripts ?? {}).flatMap(([name, body]) =>
        isScriptName(name) && typeof body === 'string'
            ? { name, body, command: `${program} run ${quoteForDisplay(name)}`, program, args: ['run', name] }
            : [],
    );
}
