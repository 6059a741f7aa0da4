import { captureException, init } from "@sentry/react-native";

const ERROR_TYPE_PATTERN = /^\w*Error$/;
const BUNDLE_FILE_PATTERN =
  /^app:\/\/\/(main\.jsbundle|index\.android\.bundle)$/;

/** A line of a message can be parsed as a stack frame, so only positions in the bundle are kept. */
function scrubException({ type, stacktrace, mechanism }) {
  const frames = (stacktrace?.frames ?? [])
    .filter(({ filename }) => BUNDLE_FILE_PATTERN.test(filename))
    .map(({ filename, lineno, colno }) => ({ filename, lineno, colno }));
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : "Error",
    stacktrace: { frames },
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
  };
}

/** Rebuilds `event` from an allowlist, so that a field added by a later SDK is left out too. */
function scrubEvent(event) {
  const { event_id, timestamp, platform, level, release, dist } = event;
  return {
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    environment: event.environment,
    debug_meta: event.debug_meta,
    exception: { values: event.exception?.values.map(scrubException) },
  };
}

/** Without `dsn`, Sentry is never started and reports go nowhere. */
export function startCrashReports(dsn) {
  if (dsn) {
    init({
      dsn,
      beforeSend: scrubEvent,
      maxBreadcrumbs: 0,
      sendClientReports: false,
      // The native SDK sends these itself, bypassing beforeSend.
      enableNativeCrashHandling: false,
      enableNdk: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
      enableAutoSessionTracking: false,
    });
  }
  return { reportError: (error) => captureException(error) };
}
