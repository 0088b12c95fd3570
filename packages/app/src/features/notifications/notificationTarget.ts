import { alertKindSchema, pushDataSchema } from '@sidedesk/protocol';
import { z } from 'zod';
import type { ComputerRegistry } from '@/runtime/ComputerRegistry';
import type { PairedComputer } from '@/runtime/PairedComputer';
import { readPushRegistration } from './PushRegistrations';

const localDataSchema = z.object({
    fingerprint: z.string(),
    kind: alertKindSchema,
    sessionId: z.string(),
    questionId: z.string().optional(),
});
export type LocalNotificationData = z.infer<typeof localDataSchema>;

/** What a notification is about. A push has no `questionId`. */
export interface NotificationTarget extends Omit<LocalNotificationData, 'fingerprint'> {
    /** Undefined once it is no longer paired. */
    computer?: PairedComputer;
}

/** Undefined for a notification that is not about a session, such as the test notification. */
export function findNotificationTarget(computers: ComputerRegistry, data: unknown): NotificationTarget | undefined {
    const localData = localDataSchema.safeParse(data).data;
    if (localData) {
        return { ...localData, computer: computers.findComputer(localData.fingerprint) };
    }
    const pushData = pushDataSchema.safeParse(data).data;
    if (pushData) {
        const computer = computers
            .listComputers()
            .find((candidate) => readPushRegistration(candidate)?.registrationId === pushData.registrationId);
        return { ...pushData, computer };
    }
    return undefined;
}
