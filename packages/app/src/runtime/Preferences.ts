import { alertKindSchema } from '@sidedesk/protocol';
import { z } from 'zod';
import { createStore } from 'zustand';
import type { KeyValueStorage } from '@/services';
import { parseStoredJson } from './parseStoredJson';

const STORAGE_KEY = 'preferences';

/** A new field needs a default or must be optional, so that stored preferences still parse. */
const preferenceValuesSchema = z.object({
    /** The fingerprint of the selected computer. */
    activeComputerId: z.string().optional(),
    toursSeen: z.array(z.string()).default([]),
    /** The alerts that the user is notified of. */
    alertKinds: z.array(alertKindSchema).default(alertKindSchema.options),
    /** Present while push notifications are on. */
    pushToken: z.string().optional(),
    /** Whether to run Android's foreground service while an agent works. */
    shouldStayConnected: z.boolean().default(false),
    hasRequestedNotifications: z.boolean().default(false),
    /** The notifications whose tap or action was handled, newest first. */
    handledNotificationIds: z.array(z.string()).default([]),
});
export type PreferenceValues = z.infer<typeof preferenceValuesSchema>;

const storedPreferencesSchema = z.object({ version: z.literal(1), values: preferenceValuesSchema });

/** This device's settings. Nothing here is secret. */
export class Preferences {
    readonly store = createStore<PreferenceValues>(() => preferenceValuesSchema.parse({}));

    constructor(private readonly storage: KeyValueStorage) {}

    async load(): Promise<void> {
        const stored = parseStoredJson(await this.storage.getItem(STORAGE_KEY), storedPreferencesSchema);
        this.store.setState(stored?.values ?? {});
    }

    /** Changes `store` at once, and resolves when the values are written. */
    updateValues(changes: Partial<PreferenceValues>): Promise<void> {
        this.store.setState(changes);
        return this.storage.setItem(STORAGE_KEY, JSON.stringify({ version: 1, values: this.store.getState() }));
    }
}
