import type { ChangeArea, FileChange, FileChangeList, RepositoryStatus } from '@sidedesk/protocol';

export type ChangeFilter = ChangeArea | 'all';

export type ChangeRow = { key: string } & (
    | { type: 'caption'; area: ChangeArea; fileCount: number }
    | { type: 'file'; area: ChangeArea; change: FileChange; isFirst: boolean; isLast: boolean }
    | { type: 'more'; fileCount: number }
);

function buildAreaRows(area: ChangeArea, { files, totalCount }: FileChangeList): ChangeRow[] {
    if (totalCount === 0) {
        return [];
    }
    const rows: ChangeRow[] = [{ type: 'caption', key: `${area}-caption`, area, fileCount: totalCount }];
    files.forEach((change, index) => {
        const key = `${area}/${change.relativePath}`;
        rows.push({ type: 'file', key, area, change, isFirst: index === 0, isLast: index === files.length - 1 });
    });
    if (files.length < totalCount) {
        rows.push({ type: 'more', key: `${area}-more`, fileCount: totalCount - files.length });
    }
    return rows;
}

export function buildChangeRows(status: RepositoryStatus, filter: ChangeFilter): ChangeRow[] {
    const areas: ChangeArea[] = filter === 'all' ? ['staged', 'unstaged'] : [filter];
    return areas.flatMap((area) => buildAreaRows(area, status[area]));
}
