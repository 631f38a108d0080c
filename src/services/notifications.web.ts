import type { Notifier } from './notifier';

const timeouts = new Map<string, ReturnType<typeof setTimeout>>();

const worker = async (): Promise<ServiceWorkerRegistration | undefined> => navigator.serviceWorker?.getRegistration();
const isGranted = (): boolean => 'Notification' in window && Notification.permission === 'granted';

/** Phone browsers show notifications only through a worker, and the development server has none. */
async function show(title: string, options: NotificationOptions): Promise<void> {
  if (!isGranted()) return;
  const registration = await worker();
  if (registration?.active) await registration.showNotification(title, options);
  else new Notification(title, options).onclick = () => window.focus();
}

/** A browser has no alarm clock: these fire while the tab is open, in front or not. */
export const notifier: Notifier = {
  async askPermission() {
    if ('Notification' in window && Notification.permission === 'default') await Notification.requestPermission();
    return isGranted();
  },

  pendingIds: async () => [...timeouts.keys()],

  async schedule({ id, at, title, body, target }) {
    clearTimeout(timeouts.get(id));
    const options: NotificationOptions = {
      body,
      tag: id,
      data: target,
      lang: 'ar',
      dir: 'rtl',
      requireInteraction: true,
    };
    timeouts.set(
      id,
      setTimeout(() => void show(title, options), at - Date.now()),
    );
  },

  async cancel(id) {
    clearTimeout(timeouts.get(id));
    timeouts.delete(id);
    for (const shown of (await (await worker())?.getNotifications({ tag: id })) ?? []) shown.close();
  },

  onOpened(callback) {
    const listener = (event: MessageEvent): void => callback(event.data);
    navigator.serviceWorker?.addEventListener('message', listener);
    return () => navigator.serviceWorker?.removeEventListener('message', listener);
  },

  openExactAlarmSettings: null,
};
