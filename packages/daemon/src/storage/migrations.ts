import { CI_TABLES } from './migrations/001/ciTables';
import { CORE_TABLES } from './migrations/001/coreTables';
import { NOTIFICATION_TABLES } from './migrations/001/notificationTables';
import { PROCESS_TABLES } from './migrations/001/processTables';
import { SESSION_TABLES } from './migrations/001/sessionTables';

/** `PRAGMA user_version` counts the migrations applied. Append to this list; never edit a released entry. */
export const MIGRATIONS: readonly string[] = [
    CORE_TABLES + SESSION_TABLES + PROCESS_TABLES + CI_TABLES + NOTIFICATION_TABLES,
];
