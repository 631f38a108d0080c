import type { Summary } from '../recipe/schema';
import type { Course, Cuisine, Level } from '../recipe/vocabulary';

export interface Filters {
  cuisine?: Cuisine;
  difficulty?: Level;
  course?: Course;
  maxMinutes?: number;
}

export function passes(summary: Summary, { cuisine, difficulty, course, maxMinutes }: Filters): boolean {
  return (
    (!cuisine || summary.cuisine === cuisine) &&
    (!difficulty || summary.difficulty === difficulty) &&
    (!course || summary.course === course) &&
    (maxMinutes === undefined || summary.totalMinutes <= maxMinutes)
  );
}
