import type { NotificationContentInput } from 'expo-notifications';
import { Platform } from 'react-native';

interface Request {
  identifier: string;
  content: NotificationContentInput;
  trigger: { type?: string; date: number; channelId?: string };
}
type Handler = { handleNotification: () => Promise<object> };
type Response = { notification: { request: Request } };

/** The system's side of local notifications, which outlives the app's process. */
export const tray = {
  status: 'undetermined',
  /** What the cook answers to the system's prompt. */
  answer: 'granted',
  channels: new Map<string, { name: string; importance: number }>(),
  waiting: new Map<string, Request>(),
  showing: new Map<string, Request>(),
  cancelled: [] as string[],
  deliveries: 0,
  lastResponse: null as Response | null,
  listeners: new Set<(response: Response) => void>(),
  /** Says how to show a notification that comes while the app is in front. Without one, nothing shows. */
  handler: null as Handler | null,
  refuses: (_request: Request) => false,
  /** Awaited by every call, so that a test can make them overtake each other. */
  lag: async () => {},

  reset() {
    Object.assign(tray, { status: 'undetermined', answer: 'granted', cancelled: [], deliveries: 0 });
    Object.assign(tray, { lastResponse: null, handler: null, refuses: () => false, lag: async () => {} });
    for (const part of [tray.channels, tray.waiting, tray.showing, tray.listeners]) part.clear();
  },

  deliverDue() {
    for (const [id, request] of tray.waiting) {
      if (request.trigger.date > Date.now()) continue;
      tray.waiting.delete(id);
      if (tray.status !== 'granted') continue;
      tray.showing.set(id, request);
      tray.deliveries++;
    }
  },

  scheduled() {
    tray.deliverDue();
    return [...tray.waiting.values()];
  },

  shown() {
    tray.deliverDue();
    return [...tray.showing.values()];
  },

  tap(request: Request) {
    const response = { notification: { request } };
    tray.showing.delete(request.identifier);
    tray.lastResponse = response;
    for (const listener of tray.listeners) listener(response);
  },
};

export const AndroidImportance = { HIGH: 6, MAX: 7 };
export const AndroidNotificationVisibility = { PUBLIC: 1 };
export const AndroidAudioUsage = { ALARM: 4 };
export const AndroidNotificationPriority = { MAX: 'max' };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export function setNotificationHandler(handler: Handler) {
  tray.handler = handler;
}

export async function setNotificationChannelAsync(id: string, channel: { name: string; importance: number }) {
  tray.channels.set(id, channel);
}

export const getPermissionsAsync = async () => ({ status: tray.status, canAskAgain: tray.status !== 'denied' });

export async function requestPermissionsAsync() {
  const prompts = Platform.OS === 'ios' || tray.channels.size > 0;
  if (prompts && tray.status === 'undetermined') tray.status = tray.answer;
  return getPermissionsAsync();
}

/** iOS takes nothing without permission, drops the date's milliseconds, and throws if that puts it in the past. */
export async function scheduleNotificationAsync(request: Request) {
  await tray.lag();
  const { type, date } = request.trigger;
  const at = type !== 'date' ? Date.now() : Platform.OS === 'ios' ? Math.floor(date / 1000) * 1000 : date;
  if (tray.refuses(request) || (Platform.OS === 'ios' && (at <= Date.now() || tray.status !== 'granted')))
    throw new Error('Failed to schedule notification');
  tray.waiting.set(request.identifier, { ...request, trigger: { ...request.trigger, date: at } });
  return request.identifier;
}

export async function cancelScheduledNotificationAsync(id: string) {
  await tray.lag();
  tray.deliverDue();
  if (tray.waiting.delete(id)) tray.cancelled.push(id);
}

export const dismissNotificationAsync = (id: string) => tray.lag().then(() => void tray.showing.delete(id));
export const getAllScheduledNotificationsAsync = () => tray.lag().then(tray.scheduled);
export const getPresentedNotificationsAsync = () => tray.lag().then(() => tray.shown().map((request) => ({ request })));
export const getLastNotificationResponse = () => tray.lastResponse;

export function clearLastNotificationResponse() {
  tray.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener: (response: Response) => void) {
  tray.listeners.add(listener);
  return { remove: () => tray.listeners.delete(listener) };
}
