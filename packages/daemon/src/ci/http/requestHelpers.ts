import { z } from 'zod';

const MAX_PAGE_SIZE = 100;
const MAX_PAGE_COUNT = 20;

/** An ISO 8601 time, as milliseconds since the Unix epoch. */
export const isoTimeSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

export function appendQuery(path: string, query: Record<string, string | number>): string {
    const entries = Object.entries(query).map(([name, value]): [string, string] => [name, String(value)]);
    return `${path}?${new URLSearchParams(entries).toString()}`;
}

/** Reads a whole collection that is paged with `page` and `per_page`. */
export async function listAllPages<Item>(
    path: string,
    getPage: (pagePath: string) => Promise<Item[]>,
): Promise<Item[]> {
    const items: Item[] = [];
    for (let page = 1; page <= MAX_PAGE_COUNT; page += 1) {
        const pageItems = await getPage(appendQuery(path, { page, per_page: MAX_PAGE_SIZE }));
        items.push(...pageItems);
        if (pageItems.length < MAX_PAGE_SIZE) {
            break;
        }
    }
    return items;
}
