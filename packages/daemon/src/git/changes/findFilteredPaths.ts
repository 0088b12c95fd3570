import { splitIntoBatches } from '../../system/batches';
import type { Repository } from '../repository/Repository';
import { joinRecords, splitRecords } from '../repository/runGit';

/** Path, attribute and value. */
const FIELDS_PER_PATH = 3;

/** Those of `relativePaths` that git stores through a filter such as Git LFS or git-crypt. */
export async function findFilteredPaths(repository: Repository, relativePaths: string[]): Promise<Set<string>> {
    if (relativePaths.length === 0) {
        return new Set();
    }
    const input = joinRecords(relativePaths);
    const output = await repository.runQuery(['check-attr', '--stdin', '-z', 'filter'], { input });
    return new Set(
        splitIntoBatches(splitRecords(output), FIELDS_PER_PATH)
            .filter(([, , value]) => value !== 'unspecified' && value !== 'unset')
            .map(([relativePath = '']) => relativePath),
    );
}
