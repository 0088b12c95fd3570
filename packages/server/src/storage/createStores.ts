import type { Database } from 'better-sqlite3';
import { AccountStore } from '../auth/AccountStore';
import { SessionStore } from '../auth/SessionStore';
import { SignInCodeStore } from '../auth/SignInCodeStore';
import { EntitlementStore } from '../entitlements/EntitlementStore';
import { PushRegistrationStore } from '../push/PushRegistrationStore';
import { RegistrationStore } from '../relay/RegistrationStore';

export interface Stores {
    accounts: AccountStore;
    signInCodes: SignInCodeStore;
    sessions: SessionStore;
    entitlements: EntitlementStore;
    registrations: RegistrationStore;
    pushRegistrations: PushRegistrationStore;
}

export function createStores(database: Database, getTime: () => number): Stores {
    return {
        accounts: new AccountStore(database),
        signInCodes: new SignInCodeStore(database, getTime),
        sessions: new SessionStore(database, getTime),
        entitlements: new EntitlementStore(database, getTime),
        registrations: new RegistrationStore(database, getTime),
        pushRegistrations: new PushRegistrationStore(database, getTime),
    };
}
