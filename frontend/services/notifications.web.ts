import type { Notice, notifications as onPhones } from './notifications';

type TapHandler = (data: Record<string, unknown>) => void;

const scheduled = new Map<string, ReturnType<typeof setTimeout>>();
const showing = new Map<string, Notification>();
const tapHandlers = new Set<TapHandler>();

// Phone browsers either lack the API or refuse its constructor.
const supported = (): boolean => 'Notification' in window && !/Android/.test(navigator.userAgent);
const allowed = (): boolean => supported() && Notification.permission === 'granted';

function show({ id, title, body, data = {}, onlyInBackground }: Notice): void {
  if (!allowed() || (onlyInBackground && !document.hidden)) return;
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    window.focus();
    notification.close();
    tapHandlers.forEach((handler) => handler(data));
  };
  showing.set(id, notification);
}

/** A browser shows these only while the app's tab is open. */
export const notifications: typeof onPhones = {
  allowed: async () => allowed(),
  askPermission: async () => supported() && (await Notification.requestPermission()) === 'granted',
  show: async (notice) => show(notice),
  async schedule(notice, at) {
    clearTimeout(scheduled.get(notice.id));
    scheduled.set(notice.id, setTimeout(show, at - Date.now(), notice));
  },
  async cancel(id) {
    clearTimeout(scheduled.get(id));
    showing.get(id)?.close();
  },
  onTap(handler) {
    tapHandlers.add(handler);
    return () => void tapHandlers.delete(handler);
  },
};
