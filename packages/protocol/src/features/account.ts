import { z } from 'zod';
import { emptySchema, timestampSchema } from '../methodDefinition';

export const SIGN_IN_CODE_LENGTH = 6;
export const TOKEN_BYTES = 32;
const MAX_EMAIL_LENGTH = 254;
const MAX_RECEIPT_LENGTH = 32_000;
/** Keeps a frame that holds the URL and a token below `COMPRESSION_THRESHOLD_BYTES`. */
const MAX_SERVER_URL_LENGTH = 200;

/** Loopback and the private IPv4 ranges, for which no certificate can be issued. */
const LOCAL_HTTP_URL_PATTERN =
    /^http:\/\/(localhost|(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)(:\d+)?(\/|$)/;

export const accountErrorCodes = [
    'billing_unavailable',
    'invalid_receipt',
    'invalid_request',
    'mail_failed',
    'nothing_to_restore',
    'receipt_in_use',
    'server_timeout',
    'server_unreachable',
    'sign_in_code_expired',
    'sign_in_limit_reached',
    'signed_out',
    'subscription_required',
    'wrong_sign_in_code',
] as const;

/** A random token or a SHA-256 digest, in lowercase hex. */
export const tokenSchema = z
    .hex()
    .lowercase()
    .length(TOKEN_BYTES * 2);

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

/** The server's base URL. Parsing removes a trailing slash. */
export const serverUrlSchema = z
    .url()
    .max(MAX_SERVER_URL_LENGTH)
    .regex(/^[\w.:/[\]~-]+$/, 'Expected an ASCII URL without credentials, query or fragment')
    .refine(
        (url) => url.startsWith('https://') || LOCAL_HTTP_URL_PATTERN.test(url),
        'Expected https://, or http:// with a loopback or private address',
    )
    .overwrite((url) => url.replace(/\/$/, ''));

export const paidPlanSchema = z.enum(['monthly', 'yearly']);
export type PaidPlan = z.infer<typeof paidPlanSchema>;

/** After a lapse, `plan` and `expiresAt` describe the plan that ended. */
export const entitlementSchema = z.object({
    plan: z.enum(['free', ...paidPlanSchema.options]),
    active: z.boolean(),
    expiresAt: timestampSchema.optional(),
    userId: z.string().optional(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const accountEndpoints = {
    requestCode: {
        method: 'POST',
        url: '/auth/request-code',
        schema: { body: z.object({ email: emailSchema }), response: { 200: emptySchema } },
    },
    verifyCode: {
        method: 'POST',
        url: '/auth/verify-code',
        schema: {
            body: z.object({ email: emailSchema, code: z.string().trim().length(SIGN_IN_CODE_LENGTH) }),
            response: { 200: z.object({ sessionToken: tokenSchema, entitlement: entitlementSchema }) },
        },
    },
    signOut: { method: 'POST', url: '/auth/sign-out', schema: { response: { 200: emptySchema } } },
    deleteAccount: { method: 'DELETE', url: '/account', schema: { response: { 200: emptySchema } } },
    getEntitlement: { method: 'GET', url: '/entitlement', schema: { response: { 200: entitlementSchema } } },
    submitReceipt: {
        method: 'POST',
        url: '/receipts',
        schema: {
            body: z.object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) }),
            response: { 200: entitlementSchema },
        },
    },
} as const;
