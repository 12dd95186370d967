import type { NoticeTarget, Notifier } from "./notifierTypes";

const onDisplay = new Map<string, Notification>();
const handlers = new Set<(target: NoticeTarget) => void>();

const permissions = {
  granted: "granted",
  default: "askable",
  denied: "denied",
} as const;

export const notifier: Notifier = {
  prepare: async () => undefined,

  // Safari on iPhone has no Notification outside an installed web app.
  permission: async () =>
    "Notification" in window ? permissions[Notification.permission] : "denied",

  requestPermission: async () => void (await Notification.requestPermission()),

  // Browsers ignore a request that does not follow a tap.
  requestPermissionOnce: async () => undefined,

  async show({ id, title, body, target }) {
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const handler of handlers) handler(target);
    };
    notification.onclose = () => onDisplay.delete(id);
    onDisplay.set(id, notification);
  },

  withdraw: async (id) => onDisplay.get(id)?.close(),

  withdrawAll: async () => onDisplay.forEach((shown) => shown.close()),

  onOpen(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
};
