type State = 'active' | 'background';

/** The rest of the phone: the app's place in front, the screen lock, the motor, and what is handed to other apps. */
export const system = {
  appState: 'active' as State,
  listeners: new Set<(state: State) => void>(),
  awakeTags: new Set<string>(),
  vibrations: 0,
  hasWhatsApp: true,
  sharedTexts: [] as string[],
  sharedFiles: [] as string[],
  /** Links and settings pages. */
  opened: [] as string[],

  moveTo(state: State) {
    system.appState = state;
    for (const listener of [...system.listeners]) listener(state);
  },

  reset() {
    Object.assign(system, { appState: 'active', vibrations: 0, hasWhatsApp: true });
    Object.assign(system, { sharedTexts: [], sharedFiles: [], opened: [] });
    system.listeners.clear();
    system.awakeTags.clear();
  },
};

export const AppState = {
  get currentState() {
    return system.appState;
  },
  addEventListener(event: string, listener: (state: State) => void) {
    if (event === 'change') system.listeners.add(listener);
    return { remove: () => system.listeners.delete(listener) };
  },
};

export const Linking = {
  getInitialURL: async () => null,
  addEventListener: () => ({ remove() {} }),
  async openURL(url: string) {
    if (url.startsWith('whatsapp:') && !system.hasWhatsApp) throw new Error('No app can open this address');
    system.opened.push(url);
  },
};

export const Share = { share: async ({ message }: { message: string }) => void system.sharedTexts.push(message) };
export const Vibration = { vibrate: () => void system.vibrations++ };

export const shareAsync = async (uri: string) => void system.sharedFiles.push(uri);
export const activateKeepAwakeAsync = async (tag: string) => void system.awakeTags.add(tag);
export const deactivateKeepAwake = async (tag: string) => void system.awakeTags.delete(tag);

export const ActivityAction = { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' };
export const startActivityAsync = async (action: string) => void system.opened.push(action);
