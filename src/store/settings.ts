import { commit, useKitchen } from './kitchen';
import { SETTINGS_ID, type Saved, type Settings } from './saved';

export const DEFAULT_SETTINGS: Settings = {
  allergens: [],
  allergyMode: 'warn',
  defaultPeople: 2,
  theme: 'system',
  level: null,
  onboarded: false,
};

/** The defaults are not onboarded, and the root layout lists nothing until the cook is. */
export function settingsOf(saved: Saved): Settings {
  return saved.settings[SETTINGS_ID] ?? DEFAULT_SETTINGS;
}

export function changeSettings(changes: Partial<Settings>): void {
  void commit({ settings: { [SETTINGS_ID]: { ...settingsOf(useKitchen.getState()), ...changes } } });
}

/** True the first time that it is asked about a hint. */
export function claimHint(hint: string): boolean {
  if (useKitchen.getState().hintsShown[hint]) return false;
  void commit({ hintsShown: { [hint]: true } });
  return true;
}
