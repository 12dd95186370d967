import { SECOND } from "@companion/core/time";
import { onLiveMessage, onResync } from "api/liveMessages";
import { useSession } from "api/session";
import { useNoticeOpener } from "hooks/useNoticeOpener";
import { useActiveVehicle } from "hooks/useVehicle";
import { useEffect, useState, type ReactElement } from "react";
import { alertNotice } from "utils/alertNotices";
import { notifier } from "utils/notifier";
import type { Notice } from "utils/notifierTypes";
import { usePreferences } from "utils/preferences";
import { pushGateway } from "utils/pushGateway";
import { AlertToast } from "./AlertToast";

const TOAST_MS = 6 * SECOND;

// What fails here is collected at the next reconnect, and is in the inbox meanwhile.
function collect(): void {
  pushGateway.collect().catch(() => undefined);
}

/** Turns the server's alerts into notifications for as long as someone is signed in. */
export function AlertDelivery(): ReactElement | null {
  const token = useSession((session) => session.token);
  const hasCar = useActiveVehicle() !== undefined;
  const open = useNoticeOpener();
  const [toast, setToast] = useState<Notice | null>(null);

  useEffect(() => {
    if (token === null) return;
    const subscriptions = [
      pushGateway.onAlert((alerts, notified) => {
        if (!notified) setToast(alertNotice(alerts));
      }),
      onLiveMessage("alertNews", collect),
      onResync(collect),
      // A scheduled estimate is worded anew in the new language or numerals.
      usePreferences.subscribe(collect),
    ];
    void pushGateway
      .register(token)
      // The question makes sense once there is a car to be alerted about.
      .then(() => (hasCar ? notifier.requestPermissionOnce() : undefined))
      .finally(collect);
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [token, hasCar]);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    toast && (
      <AlertToast
        notice={toast}
        onClose={() => setToast(null)}
        onOpen={() => {
          setToast(null);
          open(toast.target);
        }}
      />
    )
  );
}
