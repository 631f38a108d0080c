import type { Summary } from '../recipe/schema';
import type { Course, Cuisine, Level } from '../recipe/vocabulary';

export interface Filters {
  cuisine?: Cuisine;
  difficulty?: Level;
  course?: Course;
  maxMinutes?: number;
}

function passes(summary: Summary, { cuisine, difficulty, course, maxMinutes }: Filters): boolean {
  return (
    (!cuisine || summary.cuisine === cuisine) &&
    (!difficulty || summary.difficulty === difficulty) &&
    (!course || summary.course === course) &&
    (maxMinutes === undefined || summary.totalMinutes <= maxMinutes)
  );
}

/** The same list, not a copy, while no filter is set. */
export function filterBy(summaries: readonly Summary[], filters: Filters): readonly Summary[] {
  const isSet = Object.values(filters).some((value) => value !== undefined);
  return isSet ? summaries.filter((summary) => passes(summary, filters)) : summaries;
}
