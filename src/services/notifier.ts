export type NotificationAction = "done" | "snooze";

/** "blocked" means that the permission is granted but Android's notification channel is turned off. */
export type NotificationPermission = "granted" | "undetermined" | "denied" | "blocked";

export interface NotificationPayload {
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface NotificationResponse {
  id: string;
  /** "open" is a tap on the notification itself. */
  action: NotificationAction | "open";
  data: unknown;
}

export interface NotificationLabels extends Record<NotificationAction, string> {
  channelName: string;
}

/** Local notifications. */
export interface Notifier {
  /** How many requests may be pending at once on this system. */
  readonly maxPendingCount: number;
  /** Registers the channel and the action buttons. Call it before `requestPermission` and `schedule`, and when the language changes. */
  configure(labels: NotificationLabels): Promise<void>;
  /**
   * Replaces any pending request with the same `id`. `fireAt` is in epoch milliseconds. Resolves to
   * `id`, or to null when the permission is missing or the system refuses the request.
   */
  schedule(
    id: string,
    fireAt: number,
    payload: NotificationPayload,
    actions: readonly NotificationAction[],
  ): Promise<string | null>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Resolves to the identifiers of the pending requests. */
  listScheduled(): Promise<string[]>;
  /** Resolves to the identifiers of the notifications that the system still shows. */
  listDelivered(): Promise<string[]>;
  dismiss(id: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Also delivers the response that launched the app, possibly twice. Returns the unsubscribe function. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}
