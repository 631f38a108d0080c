import { createContext, useContext, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { onceEach } from '@core/once-each';
import { isFarFromBase } from '@core/quantity/scale';
import { handyText, showAmount } from '@core/quantity/show';
import type { Portion } from '@core/recipe/schema';
import { Txt } from '@/components/ui/Txt';
import { t } from '@/i18n';

interface Servings {
  from: number;
  to: number;
}

const BETWEEN_TAPS_MS = 100;

const ServingsContext = createContext<Servings | null>(null);

export function useServings(): Servings {
  const servings = useContext(ServingsContext);
  if (!servings) throw new Error('An amount needs a Scaled around it');
  return servings;
}

/** Sets the people count for every amount inside, so that changing it redraws the amounts and nothing else. */
export function Scaled({ from, to, children }: Servings & { children: ReactNode }): ReactElement {
  const servings = useMemo(() => ({ from, to }), [from, to]);
  return <ServingsContext.Provider value={servings}>{children}</ServingsContext.Provider>;
}

const textsOf = onceEach<Portion, Record<string, string>>(() => ({}));

function amountText(portion: Portion, from: number, to: number): string {
  return (textsOf(portion)[`${from}/${to}`] ??= handyText(showAmount(portion, from, to)));
}

/** Works out the amounts for one person more and one fewer, between taps of the stepper. */
export function AmountsAhead({ of }: { of: readonly Portion[] }): null {
  const { from, to } = useServings();
  useEffect(() => {
    const timeout = setTimeout(() => {
      for (const next of [to + 1, Math.max(1, to - 1)]) for (const portion of of) amountText(portion, from, next);
    }, BETWEEN_TAPS_MS);
    return () => clearTimeout(timeout);
  }, [of, from, to]);
  return null;
}

/** Bare words, to go inside a Txt. */
export function Amount({ of }: { of: Portion }): string {
  const { from, to } = useServings();
  return amountText(of, from, to);
}

/** Always a line, so that the amounts under it do not jump as the count passes the limit. */
export function ScalingNote(): ReactElement {
  const { from, to } = useServings();
  const far = isFarFromBase(from, to);
  const key = !far ? 'writtenFor' : to < from ? 'farBelowBase' : 'farAboveBase';
  const note = useMemo(() => t(key, { forPeople: t('forPeople', { count: from }) }), [key, from]);
  return (
    <Txt role="status" size="sm" strong={far} tone={far ? 'info' : 'muted'}>
      {note}
    </Txt>
  );
}
