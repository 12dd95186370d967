import { init } from "@sentry/react-native";
import { scrub } from "./crashScrub";

export { captureException } from "@sentry/react-native";

/** Loaded only by a build that has a DSN. The user never hears of a report, sent or not. */
export function startSentry(dsn: string): void {
  init({
    dsn,
    sendDefaultPii: false,
    // Native crashes skip `beforeSend`, and native breadcrumbs hold the addresses of requests.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    beforeSend: ({ sdkProcessingMetadata, user, request, ...event }) =>
      scrub(event),
  });
}
