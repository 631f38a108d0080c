import type { Allergen } from '@core/recipe/vocabulary';
import { useKitchen } from '@/store/kitchen';
import type { Settings } from '@/store/saved';
import { settingsOf } from '@/store/settings';

export type { Settings } from '@/store/saved';
export { changeSettings, DEFAULT_SETTINGS } from '@/store/settings';

export function useSettings(): Settings {
  return useKitchen(settingsOf);
}

export function useDeclaredAllergens(): readonly Allergen[] {
  return useKitchen((saved) => settingsOf(saved).allergens);
}
