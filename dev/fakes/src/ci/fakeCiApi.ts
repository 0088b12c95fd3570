import type { FakeCiProject } from './FakeCiProject';
import type { FakeReply, FakeRequest } from './fakeHttpServer';

export const FAKE_CI_USER = 'ada';
export const FAKE_CI_TOKEN = 'fake-ci-token-5f0c2e91d7';

/** `id` is the pattern's capture group. Returning undefined answers 404. */
export type RouteHandler = (request: FakeRequest, id?: string) => FakeReply | undefined;

/** One vendor's HTTP API over a `FakeCiProject`. */
export interface FakeCiApi {
    /** What the user passes to `--project`. */
    projectName: string;
    authorization: string;
    /** Each key is a regular expression for the method and the path. `storageUrl` serves a job's log by its id. */
    createRoutes: (project: FakeCiProject, storageUrl: string) => Record<string, RouteHandler>;
}

/** Applies the `page` and `per_page` parameters. */
export function selectPage<Item>(items: Item[], { searchParams }: URL): Item[] {
    const pageSize = Math.min(Number(searchParams.get('per_page') ?? 20), 100);
    const startIndex = (Number(searchParams.get('page') ?? 1) - 1) * pageSize;
    return items.slice(startIndex, startIndex + pageSize);
}

export function formatIsoTime(timestamp: number): string {
    return new Date(timestamp).toISOString();
}
