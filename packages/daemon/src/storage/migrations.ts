import { INITIAL_SCHEMA } from './migrations/001-initial-schema';

/** `PRAGMA user_version` counts the migrations applied. Append to this list; never edit a released entry. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
