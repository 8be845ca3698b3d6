import { createPressRelay } from '@/services/notifier/pressRelay';
import type { Notifier } from '@/services/notifier/types';

const DISPLAY_DURATION_MS = 6000;
const BANNER_STYLE = `position:fixed;z-index:9999;top:8px;left:8px;right:8px;padding:12px 16px;border:0;
  border-radius:16px;background:#1f2937;color:#fff;font:14px/20px sans-serif;text-align:left;
  white-space:pre-line;box-shadow:0 4px 16px #0006;cursor:pointer`;

/** Shows a notification as a banner over the page, and lists every title in `window.shownNotifications`. */
export function createBrowserNotifier(): Notifier {
  const { emitPress, onPress } = createPressRelay();
  const shownNotifications: string[] = [];
  Object.assign(window, { shownNotifications });

  let bannerId = '';
  const removeBanner = () => document.getElementById('notification-preview')?.remove();

  return {
    onPress,
    requestPermission: async () => undefined,
    isBlocked: async () => false,
    async dismissByPrefix(idPrefix) {
      if (bannerId.startsWith(idPrefix)) removeBanner();
    },
    async show({ id, title, body, payload }) {
      const banner = Object.assign(document.createElement('aside'), {
        id: 'notification-preview',
        onclick() {
          banner.remove();
          emitPress(payload);
        },
      });
      banner.style.cssText = BANNER_STYLE;
      banner.append(
        Object.assign(document.createElement('b'), { textContent: title }),
        `\n${body}`,
      );
      removeBanner();
      bannerId = id;
      document.body.append(banner);
      setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
      shownNotifications.push(title);
    },
  };
}
