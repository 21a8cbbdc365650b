/** What a tap on a notification opens. Values are strings, as both platforms require. */
export type PushData = Record<string, string>;

export interface PushNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  data: PushData;
  /** False plays the sound and lists the notification without covering the screen. */
  showsBanner: boolean;
}

export interface PushService {
  /** Returns the token that identifies this installation, creating it on the first call. */
  registerToken(): Promise<string>;
  deliver(notification: PushNotification): Promise<void>;
  /** Removes every delivered notification from the system's list. */
  clearNotifications(): Promise<void>;
  /** Calls `listener` when a notification is tapped. Returns the unsubscribe function. */
  subscribeToPress(listener: (data: PushData) => void): () => void;
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt, unless the system has stopped offering it. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
}
