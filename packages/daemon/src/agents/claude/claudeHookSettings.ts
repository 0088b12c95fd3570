/** Adds Sidedesk's PermissionRequest hook to the user's Claude Code settings, and removes it. */
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { getErrorMessage } from '@sidedesk/protocol';
import { z } from 'zod';
import { resolveRealPath } from '../../system/paths';

const HOOK_TIMEOUT_SECONDS = 24 * 60 * 60;
const NEW_FILE_MODE = 0o600;

const hookGroupSchema = z.looseObject({ hooks: z.array(z.looseObject({ command: z.string().optional() })) });
type HookGroup = z.infer<typeof hookGroupSchema>;

const settingsSchema = z.looseObject({
    hooks: z.looseObject({ PermissionRequest: z.array(hookGroupSchema).optional() }).optional(),
});
type Settings = z.infer<typeof settingsSchema>;

export interface HookChange {
    settingsPath: string;
    /** The part of the command by which an existing entry is recognized. */
    commandMarker: string;
    /** Omitted to remove the entry. */
    command?: string;
}

function parseSettings(text: string, settingsPath: string): Settings {
    try {
        const settings: unknown = JSON.parse(text.trim() || '{}');
        // The schema's output would reorder the user's keys.
        settingsSchema.parse(settings);
        return settings as Settings;
    } catch (error) {
        const reason = error instanceof z.ZodError ? z.prettifyError(error) : getErrorMessage(error);
        throw new Error(`${settingsPath} is not valid, so it was left unchanged: ${reason}`);
    }
}

function removeOwnHook(groups: HookGroup[], commandMarker: string): HookGroup[] {
    return groups.flatMap((group) => {
        const hooks = group.hooks.filter(({ command }) => !command?.includes(commandMarker));
        return hooks.length === 0 && group.hooks.length > 0 ? [] : [{ ...group, hooks }];
    });
}

function applyHookChange(settings: Settings, { commandMarker, command }: HookChange): Settings {
    const groups = removeOwnHook(settings.hooks?.PermissionRequest ?? [], commandMarker);
    if (command) {
        groups.push({ hooks: [{ type: 'command', command, timeout: HOOK_TIMEOUT_SECONDS }] });
    }
    const hooks = { ...settings.hooks, PermissionRequest: groups.length > 0 ? groups : undefined };
    return { ...settings, hooks: Object.values(hooks).some((value) => value !== undefined) ? hooks : undefined };
}

/** Keeps the file's indentation, line endings and mode, and a symbolic link to it. */
export async function saveHookChange(change: HookChange): Promise<void> {
    const path = resolveRealPath(change.settingsPath);
    const isExisting = existsSync(path);
    const oldText = isExisting ? await readFile(path, 'utf8') : '';
    const oldSettings = parseSettings(oldText, change.settingsPath);
    const newSettings = applyHookChange(oldSettings, change);
    if (JSON.stringify(newSettings) === JSON.stringify(oldSettings)) {
        return;
    }
    const indentation = /^[ \t]+/m.exec(oldText)?.[0] ?? '  ';
    const lineEnding = oldText.includes('\r\n') ? '\r\n' : '\n';
    const newText = `${JSON.stringify(newSettings, null, indentation)}\n`.replaceAll('\n', lineEnding);
    const temporaryPath = `${path}.${process.pid}.tmp`;
    await mkdir(dirname(path), { recursive: true });
    await writeFile(temporaryPath, newText, { mode: isExisting ? (await stat(path)).mode : NEW_FILE_MODE });
    await rename(temporaryPath, path);
}
