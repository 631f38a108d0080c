import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { parseISO } from 'date-fns/parseISO';

import type { Allergen } from '@core/recipe/vocabulary';

import { t } from './index';

const MINUTES_A_DAY = 24 * 60;

export function durationText(minutes: number): string {
  if (minutes >= 2 * MINUTES_A_DAY) return t('days', { count: Math.round(minutes / MINUTES_A_DAY) });
  const hours = Math.floor(minutes / 60);
  const rest = t('minutes', { count: minutes % 60 });
  if (hours === 0) return rest;
  if (minutes % 60 === 30) return `${t('hours', { count: hours })} ${t('andAHalf')}`;
  return minutes % 60 === 0 ? t('hours', { count: hours }) : `${t('hours', { count: hours })} و${rest}`;
}

export function timerText(seconds: number): string {
  return durationText(Math.ceil(seconds / 60));
}

export function listText(items: readonly string[]): string {
  return items.join('، ');
}

export function allergensText(allergens: readonly Allergen[]): string {
  return listText(allergens.map((allergen) => t(`allergen.${allergen}`)));
}

/** Keeps text such as 10+ in its own order inside an Arabic line. */
export function leftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

const DATE_STYLES = { weekday: 'EEEE', dayMonth: 'd MMMM', day: 'EEEE d MMMM', full: 'EEEE d MMMM yyyy' };

/** A local date or an instant, both in ISO form. */
export function dateText(iso: string, style: keyof typeof DATE_STYLES): string {
  return format(parseISO(iso), DATE_STYLES[style], { locale: ar });
}

export function sizeText(bytes: number): string {
  return bytes < 1e6
    ? t('kilobytes', { size: Math.ceil(bytes / 1e3) })
    : t('megabytes', { size: (bytes / 1e6).toFixed(1) });
}
