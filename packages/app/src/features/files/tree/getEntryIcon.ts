import type { DirectoryEntry } from '@sidedesk/protocol';
import type { IconName } from '@/components/Icon';
import type { ColorName } from '@/theme/appTheme';

interface EntryIcon {
    name: IconName;
    color: ColorName;
}

const DEFAULT_ICON: EntryIcon = { name: 'document-outline', color: 'tertiaryText' };
const ICONS_BY_NAME_PATTERN: [RegExp, EntryIcon][] = [
    [/\.(avif|bmp|gif|heic|ico|jpe?g|png|svg|webp)$/i, { name: 'image-outline', color: 'success' }],
    [/\.pdf$/i, { name: 'reader-outline', color: 'error' }],
    [/\.(md|markdown|mdx|rst|txt|log)$/i, { name: 'document-text-outline', color: 'secondaryText' }],
    [/\.(sh|bash|zsh|fish|ps1|bat|cmd)$/i, { name: 'terminal-outline', color: 'success' }],
    [/\.(zip|tar|gz|tgz|xz|7z|jar)$/i, { name: 'archive-outline', color: 'tertiaryText' }],
    [/^\.git/i, { name: 'git-branch-outline', color: 'tertiaryText' }],
    [/^\.env|\.(jsonc?|ya?ml|toml|ini|xml|lock)$/i, { name: 'options-outline', color: 'tertiaryText' }],
    [
        /\.([cm]?[jt]sx?|py|rb|go|rs|java|kts?|swift|[ch](pp)?|cc|cs|php|dart|sql|html?|s?css|vue|svelte)$/i,
        { name: 'code-slash-outline', color: 'information' },
    ],
];

export function getEntryIcon({ name, isDirectory }: DirectoryEntry, isExpanded: boolean): EntryIcon {
    if (isDirectory) {
        return { name: isExpanded ? 'folder-open-outline' : 'folder-outline', color: 'secondaryText' };
    }
    return ICONS_BY_NAME_PATTERN.find(([pattern]) => pattern.test(name))?.[1] ?? DEFAULT_ICON;
}
