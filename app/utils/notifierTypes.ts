/** Where a tap on a notification leads. */
export type NoticeTarget =
  | { screen: "Alert"; vehicleId: string; alertId: string }
  | { screen: "AlertInbox" | "AlertSettings" | "Charging"; vehicleId: string };

export interface Notice {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  target: NoticeTarget;
}

/** `askable`: not allowed yet, but the system will still put the question. */
export type NoticePermission = "granted" | "askable" | "denied";

/** The device's own notifications. */
export interface Notifier {
  /** Sets how notices appear. Android needs it before it will ask for permission. */
  prepare(channelName: string): Promise<void>;
  permission(): Promise<NoticePermission>;
  requestPermission(): Promise<void>;
  /** Asks only if the user has never answered, and the system lets an app ask unprompted. */
  requestPermissionOnce(): Promise<void>;
  show(notice: Notice): Promise<void>;
  /** Takes a notice back, whether it is waiting or on display. */
  withdraw(id: string): Promise<void>;
  withdrawAll(): Promise<void>;
  /** Also reports the tap that launched the app. */
  onOpen(handler: (target: NoticeTarget) => void): () => void;
  /** Missing in a browser, which cannot notify once its page is closed. */
  schedule?(notice: Notice, at: number): Promise<void>;
  openSettings?(): Promise<void>;
}
