import { LEVELS, type Level } from '../recipe/vocabulary';
import { techniquesOf, type Technique } from './techniques';

export interface Workload {
  /** Hands-on time. */
  prepMinutes: number;
  steps: readonly { techniques: readonly string[] }[];
}

export type GradeReason = 'technique' | 'many-skills' | 'steps' | 'active-time' | 'simple';

export interface Grade {
  level: Level;
  reason: GradeReason;
  /** The techniques that the dish needs, hardest first. */
  skills: Technique[];
}

interface Measures {
  advanced: number;
  intermediate: number;
  steps: number;
  activeMinutes: number;
}

/** The first rule that holds gives the level. docs/catalogue.md states the same table for editors. */
const RUBRIC: { level: Level; reason: GradeReason; holds: (dish: Measures) => boolean }[] = [
  { level: 'advanced', reason: 'technique', holds: (dish) => dish.advanced > 0 },
  { level: 'advanced', reason: 'many-skills', holds: (dish) => dish.intermediate >= 4 && dish.activeMinutes >= 45 },
  { level: 'advanced', reason: 'active-time', holds: (dish) => dish.intermediate >= 2 && dish.activeMinutes >= 60 },
  { level: 'intermediate', reason: 'technique', holds: (dish) => dish.intermediate > 0 },
  { level: 'intermediate', reason: 'steps', holds: (dish) => dish.steps > 7 },
  { level: 'intermediate', reason: 'active-time', holds: (dish) => dish.activeMinutes > 30 },
];

export function grade({ prepMinutes, steps }: Workload): Grade {
  const skills = techniquesOf(steps.flatMap((step) => step.techniques)).sort(
    (a, b) => LEVELS.indexOf(b.level) - LEVELS.indexOf(a.level),
  );
  const count = (level: Level): number => skills.filter((skill) => skill.level === level).length;
  const dish = {
    advanced: count('advanced'),
    intermediate: count('intermediate'),
    steps: steps.length,
    activeMinutes: prepMinutes,
  };
  const rule = RUBRIC.find(({ holds }) => holds(dish));
  return { level: rule?.level ?? 'beginner', reason: rule?.reason ?? 'simple', skills };
}
