import type { Unsubscribe } from '../backend/types';

export interface LocalNotification {
  /** Replaces a shown notification with the same id. */
  id: string;
  title: string;
  body: string;
  /** The name of its category in Android's settings. */
  channelName: string;
  /** Handed to the `onPress` handler. */
  payload: string;
}

/** The phone's notification tray. */
export interface Notifier {
  /** Asks the user only when the system still allows asking. */
  requestPermission(): Promise<void>;
  isBlocked(): Promise<boolean>;
  /** Shows it also while the app is in the foreground. */
  show(notification: LocalNotification): Promise<void>;
  /** Removes the shown notifications whose id starts with `idPrefix`. */
  dismissByPrefix(idPrefix: string): Promise<void>;
  /** A press from before there was a handler, such as the one that launched the app, is delivered at once. */
  onPress(handler: (payload: string) => void): Unsubscribe;
}
