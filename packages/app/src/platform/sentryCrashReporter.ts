import * as Sentry from '@sentry/react-native';

const ERROR_TYPE_PATTERN = /^[A-Za-z]{0,40}Error$/;
const BUNDLE_NAME_PATTERN = /^app:\/\/\/(main\.jsbundle|index\.android\.bundle)$/;

/** The others add breadcrumbs, sessions or traces, which do not pass through `beforeSend`. */
const ALLOWED_INTEGRATIONS = ['Dedupe', 'ReactNativeErrorHandlers', 'RewriteFrames'];

/** A stack is parsed from text that starts with the error's message, so a frame counts only if it is in the app's bundle. */
function buildException({ type = '', stacktrace, mechanism }: Sentry.Exception): Sentry.Exception {
    const frames = (stacktrace?.frames ?? [])
        .filter(({ filename = '' }) => BUNDLE_NAME_PATTERN.test(filename))
        .map(({ filename, lineno, colno }) => ({ filename, lineno, colno }));
    return {
        type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
        mechanism: { type: 'generic', handled: mechanism?.handled },
        stacktrace: { frames },
    };
}

/** A new event with only the listed fields. Messages, breadcrumbs and context can hold commands, paths and file text. */
function buildAllowedEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
    return {
        type: undefined,
        event_id: event.event_id,
        timestamp: event.timestamp,
        level: event.level,
        platform: event.platform,
        release: event.release,
        environment: event.environment,
        debug_meta: event.debug_meta,
        exception: { values: (event.exception?.values ?? []).map(buildException) },
    };
}

/** Returns a function that reports an error. Without `dsn`, Sentry is never started. */
export function startCrashReporting(dsn: string | undefined): (error: unknown) => void {
    if (!dsn) {
        return () => undefined;
    }
    Sentry.init({
        dsn,
        // The native SDKs send events that `beforeSend` never sees, and keep undelivered ones on disk.
        enableNative: false,
        enableAutoSessionTracking: false,
        sendClientReports: false,
        maxBreadcrumbs: 0,
        integrations: (defaults) => defaults.filter(({ name }) => ALLOWED_INTEGRATIONS.includes(name)),
        beforeSend: (event, hint) => {
            hint.attachments = [];
            return buildAllowedEvent(event);
        },
    });
    return (error) => void Sentry.captureException(error);
}
