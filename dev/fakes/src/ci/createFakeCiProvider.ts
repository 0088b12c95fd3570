import type { ConnectionOptions } from '@sidedesk/daemon/ci/connectionSettings';
import type { CiProviderKind } from '@sidedesk/protocol';
import { FAKE_CI_TOKEN, FAKE_CI_USER } from './fakeCiApi';
import { FakeCiProject } from './FakeCiProject';
import { createFakeHttpServer, type FakeHttpServer, type FakeReply, type FakeRequest } from './fakeHttpServer';
import { GITHUB_LOG_HEADER, githubApi } from './githubApi';
import { gitlabApi } from './gitlabApi';
import { jenkinsApi } from './jenkinsApi';
import { teamcityApi } from './teamcityApi';

const APIS = { github: githubApi, gitlab: gitlabApi, jenkins: jenkinsApi, teamcity: teamcityApi };
/** Every fake is installed under a path, as a self-hosted server can be. */
const CONTEXT_PATH = '/ci';

/** `getDefaultReply` applies the request to the fake's state. */
type Interceptor = (getDefaultReply: () => FakeReply) => FakeReply | Promise<FakeReply>;

export interface FakeCiProvider extends FakeHttpServer {
    project: FakeCiProject;
    projectName: string;
    /** The parameters of the control method `ci.add` for this server. */
    connectionOptions: ConnectionOptions & { name: string; token: string };
    /** The requests to the second origin, from which GitHub serves logs. */
    storageRequests: FakeRequest[];
    /** Handles the requests whose `METHOD path` matches `pattern`, until the returned function is called. */
    interceptRequests: (pattern: RegExp, interceptor: Interceptor) => () => void;
}

/** A stateful server for one provider's API, with one project and no pipelines. */
export async function createFakeCiProvider(provider: CiProviderKind): Promise<FakeCiProvider> {
    const { projectName, authorization, createRoutes } = APIS[provider];
    const project = new FakeCiProject();
    const interceptors = new Map<RegExp, Interceptor>();
    const storage = await createFakeHttpServer(({ url }) => ({
        textParts: [GITHUB_LOG_HEADER, project.findJob(url.pathname.slice(1))?.job.log ?? ''],
    }));
    const routes = Object.entries(createRoutes(project, storage.url));

    function routeRequest(request: FakeRequest, requestLine: string): FakeReply | undefined {
        if (request.headers.authorization !== authorization) {
            return { status: 401, json: { message: 'Unauthorized' } };
        }
        for (const [pattern, handleRoute] of routes) {
            const match = new RegExp(`^${pattern.replace(' ', ` ${CONTEXT_PATH}`)}$`).exec(requestLine);
            if (match) {
                return handleRoute(request, match[1]);
            }
        }
        return undefined;
    }

    const server = await createFakeHttpServer((request) => {
        const requestLine = `${request.method} ${request.url.pathname}`;
        const getDefaultReply = (): FakeReply => routeRequest(request, requestLine) ?? { status: 404 };
        const interceptor = [...interceptors].find(([pattern]) => pattern.test(requestLine))?.[1];
        return interceptor ? interceptor(getDefaultReply) : getDefaultReply();
    });
    const url = server.url + CONTEXT_PATH;
    return {
        url,
        project,
        projectName,
        connectionOptions: {
            provider,
            name: `${provider}.acme.test`,
            address: url,
            userName: FAKE_CI_USER,
            token: FAKE_CI_TOKEN,
            projects: [projectName],
        },
        requests: server.requests,
        storageRequests: storage.requests,
        interceptRequests: (pattern, interceptor) => {
            interceptors.set(pattern, interceptor);
            return () => interceptors.delete(pattern);
        },
        stop: () => [server, storage].forEach(({ stop }) => stop()),
    };
}
