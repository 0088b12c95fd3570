/** Exports the browser preview, which the end-to-end tests and the screenshots load. */
import { join } from 'node:path';
import { REPOSITORY_DIRECTORY } from '@sidedesk/stack/stackLayout';
import { runExpo } from './runExpo';

runExpo(join(REPOSITORY_DIRECTORY, 'dev/preview'), ['export', '--platform=web', '--no-minify']);
