/** Tailwind finds classes by reading the source, so each is written out. */
export const TEXT_TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  'on-accent': 'text-on-accent',
  danger: 'text-danger',
  caution: 'text-caution',
  info: 'text-info',
  expert: 'text-expert',
};
export type Tone = keyof typeof TEXT_TONES;

export const TINTS = {
  muted: 'bg-sunken',
  accent: 'bg-accent-tint',
  danger: 'bg-danger-tint',
  caution: 'bg-caution-tint',
  info: 'bg-info-tint',
  expert: 'bg-expert-tint',
};
export type Tint = keyof typeof TINTS;

export const CARD = 'rounded-2xl border border-line bg-card shadow-sm';
export const PAGE = 'gap-5 px-4 pb-8 pt-2';
