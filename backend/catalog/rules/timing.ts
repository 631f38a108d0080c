import { techniquesOf } from '@core/grading/techniques';

import { stepField, type Fault } from '../problem';
import type { FileStep, RecipeFile } from '../recipe-file';
import { statedTimes, type StatedTime } from './stated-times';
import { plain } from './wording';

/** Beside the step's own time, a cook counts this long without a timer: "ثم نضيف الثوم دقيقة". */
const ASIDE_MINUTES = 2;
const REPEATED = /دفع|نكرر|(^| )[ول]?كل |الباقي|بقيه|تباعا/;
const BATCH_SKILLS = ['deep-fry', 'pan-fry', 'griddle', 'thin-batter', 'pipe-fry', 'grill'];

export function isHeated({ timer, skill }: FileStep): boolean {
  return timer !== undefined || techniquesOf(skill).some(({ heat }) => heat);
}

function describe({ least, most }: StatedTime): string {
  return [...new Set([least, most])].map((minutes) => Number(minutes.toFixed(2))).join(' to ');
}

function timerFault(step: FileStep): string | undefined {
  if (step.timer !== undefined && step.wait !== undefined) return 'a step has a timer or a wait, not both';
  const stated = statedTimes(step.do);
  const set = step.timer ?? step.wait;
  if (set === undefined) {
    const untimed = stated.find(({ most }) => most >= 1);
    return untimed && `the text says ${describe(untimed)} min, but there is no timer or wait`;
  }
  const others = stated.filter(({ least, most }) => set < least - 0.05 || set > most + 0.05);
  if (others.length > 0 && others.length === stated.length) {
    return `is ${set}, but the text says ${stated.map(describe).join(' and ')} min`;
  }
  const second = others.find(({ most }) => most > ASIDE_MINUTES);
  return second && `the text also says ${describe(second)} min; give each time its own step`;
}

export function checkTimers({ steps }: RecipeFile): Fault[] {
  return steps.flatMap((step, index) => {
    const message = timerFault(step);
    return message ? { field: stepField(index, step.wait === undefined ? 'timer' : 'wait'), message } : [];
  });
}

/** Pots run side by side and batches repeat a timer, so the totals need only be near the steps' sums. */
export function checkTotals({ minutes: { prep, cook, wait }, steps }: RecipeFile): Fault[] {
  const timers = steps.map((step) => step.timer ?? 0);
  const waits = steps.map((step) => step.wait ?? 0);
  const heat = timers.reduce((sum, minutes) => sum + minutes, 0);
  const rest = waits.reduce((sum, minutes) => sum + minutes, 0);
  const untimed = steps.filter((step) => isHeated(step) && step.timer === undefined).length;
  const inBatches = steps.some(
    (step) => REPEATED.test(plain(step.do)) || step.skill.some((id) => BATCH_SKILLS.includes(id)),
  );

  const limits: [broken: boolean, field: string, message: string][] = [
    [prep + cook === 0, 'minutes', 'prep and cook are both 0'],
    [cook < Math.max(...timers) || cook < heat / 2 - 5, 'minutes.cook', `is ${cook}, but the timers come to ${heat}`],
    [!inBatches && cook > 1.5 * heat + 25 + 20 * untimed, 'minutes.cook', `is ${cook}, but the timers come to ${heat}`],
    [wait + prep + cook < Math.max(...waits) || wait + prep + cook < rest / 2, 'minutes.wait', `is ${wait}, but the waits come to ${rest}`],
    [wait > 1.5 * rest + 60, 'minutes.wait', `is ${wait}, but the waits come to ${rest}`],
  ];
  return limits.flatMap(([broken, field, message]) => (broken ? { field, message } : []));
}
