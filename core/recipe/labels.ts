import { stripMarks } from '../text/fold';
import type { Summary } from './schema';
import type { Label } from './vocabulary';

export function isClassic({ labels }: Summary): boolean {
  return labels.includes('classic');
}

export function speaksOfOven(text: string): boolean {
  return /فرن(?!س|ش|ي)/.test(stripMarks(text));
}

export function ovenLabel(steps: readonly { text: string }[], equipment: readonly string[] = []): Label[] {
  return [...equipment, ...steps.map(({ text }) => text)].some(speaksOfOven) ? ['oven'] : [];
}
