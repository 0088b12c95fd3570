import { emailSchema, type PaidPlan, paidPlanSchema } from '@sidedesk/protocol';
import type { Database } from 'better-sqlite3';
import { Argument, Command, InvalidArgumentError } from 'commander';
import { DAY_MS } from '../durations';
import { createStores } from '../storage/createStores';
import { runWithDatabase } from './runWithDatabase';

const DAY_COUNTS: Record<PaidPlan, number> = { monthly: 31, yearly: 366 };

function parseEmail(emailText: string): string {
    const email = emailSchema.safeParse(emailText).data;
    if (!email) {
        throw new InvalidArgumentError('Expected an email address.');
    }
    return email;
}

function parseDayCount(dayCountText: string): number {
    if (!/^[1-9]\d{0,4}$/.test(dayCountText)) {
        throw new InvalidArgumentError('Expected an integer from 1 to 99999.');
    }
    return Number(dayCountText);
}

function grantEntitlement(database: Database, email: string, plan: PaidPlan, dayCount = DAY_COUNTS[plan]): void {
    const { accounts, entitlements } = createStores(database, Date.now);
    const expiresAt = Date.now() + dayCount * DAY_MS;
    entitlements.grantEntitlement(accounts.findOrCreateAccount(email), { plan, expiresAt });
    console.log(`Granted the ${plan} plan to ${email} until ${new Date(expiresAt).toISOString()}`);
}

function revokeEntitlement(database: Database, email: string): void {
    const { accounts, entitlements } = createStores(database, Date.now);
    const accountId = accounts.findAccountId(email);
    if (!accountId) {
        throw new Error(`No account has the email address "${email}"`);
    }
    entitlements.revokeEntitlement(accountId);
    console.log(`Revoked the entitlement of ${email}`);
}

export function createEntitlementCommand(environment: NodeJS.ProcessEnv): Command {
    const command = new Command('entitlement').description('grant or revoke a subscription');
    command
        .command('grant')
        .description('give an account a plan without a purchase, creating the account if needed')
        .argument('<email>', "the account's address", parseEmail)
        .addArgument(new Argument('<plan>').choices(paidPlanSchema.options))
        .option('--days <count>', "duration, instead of the plan's own", parseDayCount)
        .action((email: string, plan: PaidPlan, { days }: { days?: number }) =>
            runWithDatabase(environment, (database) => grantEntitlement(database, email, plan, days)),
        );
    command
        .command('revoke')
        .description("end an account's grant and its current purchased period")
        .argument('<email>', "the account's address", parseEmail)
        .action((email: string) => runWithDatabase(environment, (database) => revokeEntitlement(database, email)));
    return command;
}
