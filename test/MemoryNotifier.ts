import { createPressRelay } from '../src/services/notifier/pressRelay';

/** The notification tray in memory. */
export class MemoryNotifier {
  notifications = [];
  isPermissionDenied = false;
  permissionRequestCount = 0;
  private relay = createPressRelay();
  onPress = this.relay.onPress;

  async requestPermission() {
    this.permissionRequestCount++;
  }

  async isBlocked() {
    return this.isPermissionDenied;
  }

  async show(notification) {
    this.notifications.push(notification);
  }

  async dismissByPrefix(idPrefix) {
    this.notifications = this.notifications.filter(({ id }) => !id.startsWith(idPrefix));
  }

  pressNotification({ payload }) {
    this.relay.emitPress(payload);
  }
}
