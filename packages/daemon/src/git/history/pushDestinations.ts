import type { PushDestination } from '@sidedesk/protocol';
import { listSubsections } from '../repository/gitConfig';
import type { Repository } from '../repository/Repository';

const DEFAULT_REMOTE = 'origin';

function listRemotes(repository: Repository): string[] {
    return listSubsections(repository.config, /^remote\.(.+)\.(?:push)?url$/);
}

/** Undefined when the branch tracks nothing, or tracks a local branch. */
export function getUpstream(repository: Repository, branchName: string): PushDestination | undefined {
    const remote = repository.getConfigValue(`branch.${branchName}.remote`);
    const reference = repository.getConfigValue(`branch.${branchName}.merge`);
    if (!remote || !reference || !listRemotes(repository).includes(remote)) {
        return undefined;
    }
    return { remote, branchName: reference.replace(/^refs\/heads\//, '') };
}

/** The branch of the same name on each remote, and an upstream of another name. The configured destination is first. */
export function listPushDestinations(repository: Repository, branchName: string): PushDestination[] {
    const upstream = getUpstream(repository, branchName);
    const pushRemote =
        repository.getConfigValue(`branch.${branchName}.pushremote`) ??
        repository.getConfigValue('remote.pushdefault') ??
        upstream?.remote ??
        DEFAULT_REMOTE;
    const destinations = listRemotes(repository)
        .sort((first, second) => Number(second === pushRemote) - Number(first === pushRemote))
        .map((remote) => ({ remote, branchName }));
    if (!upstream || upstream.branchName === branchName) {
        return destinations;
    }
    const isUpstreamDefault = repository.getConfigValue('push.default') === 'upstream';
    return isUpstreamDefault ? [upstream, ...destinations] : [...destinations, upstream];
}
