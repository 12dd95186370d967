import { buildSettings } from "./buildSettings";

let sentry: typeof import("./sentry") | undefined;

/** Without a DSN the reporter is not even loaded. */
export async function startCrashReports(): Promise<void> {
  if (!buildSettings.sentryDsn) return;
  sentry = await import("./sentry");
  sentry.startSentry(buildSettings.sentryDsn);
}

export function reportCrash(error: Error): void {
  sentry?.captureException(error);
}
