export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
    return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, batchIndex) =>
        items.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
    );
}

/** Like `Promise.all(items.map(mapItem))`, with at most `concurrency` calls running at once. */
export async function mapConcurrently<Item, Result>(
    items: Item[],
    concurrency: number,
    mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
    const results: Result[] = [];
    // The workers share one iterator, so each item is taken once.
    const entries = items.entries();
    async function runWorker(): Promise<void> {
        for (const [index, item] of entries) {
            results[index] = await mapItem(item);
        }
    }
    await Promise.all(Array.from({ length: concurrency }, runWorker));
    return results;
}
