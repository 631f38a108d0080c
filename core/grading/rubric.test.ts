import { grade } from './rubric';

test.each([
  ['chop boil', 7, 30, 'beginner', 'simple'],
  ['chop', 8, 10, 'intermediate', 'steps'],
  ['chop', 3, 31, 'intermediate', 'active-time'],
  ['knead knead knead knead', 3, 60, 'intermediate', 'technique'],
  ['knead proof roll-dough deep-fry', 5, 44, 'intermediate', 'technique'],
  ['knead proof roll-dough deep-fry', 5, 45, 'advanced', 'many-skills'],
  ['core stuff', 5, 60, 'advanced', 'active-time'],
  ['chop laminate', 2, 10, 'advanced', 'technique'],
])('%s in %i steps and %i active minutes is %s, for %s', (skills, steps, prepMinutes, level, reason) => {
  const workload = {
    prepMinutes,
    steps: Array.from({ length: steps }, (_, index) => ({ techniques: index === 0 ? skills.split(' ') : [] })),
  };
  expect(grade(workload)).toMatchObject({ level, reason });
});

test('skills come hardest first', () => {
  expect(
    grade({ prepMinutes: 5, steps: [{ techniques: ['chop', 'laminate', 'knead', 'unknown'] }] }).skills.map(
      ({ id }) => id,
    ),
  ).toEqual(['laminate', 'knead', 'chop']);
});
