title: كوزو تندير
aliases: [لحم تندير تركي, تندير قونية, Kuzu Tandir]
about: لحم ضأن يُكمر في دهنه ساعات، وكان يُعلّق في حفرة التنور في قونية.
course: main
serves: 6
minutes: {prep: 15, cook: 255}
equipment: [فرن, قدر ثقيل بغطاء]
picture: roast brown
steps:
- do: نفرك الكتف بالزيت وعصير الليمون والملح والفلفل الأسود.
  add: [lamb-shoulder 2 kg, olive-oil 3 tbsp, lemon-juice 2 tbsp, salt 3 tsp, black-pepper 1 tsp]
- do: نضعه على البصل والغار مع الماء، ونحكم القدر بورق الألمنيوم ثم بغطائه.
  add: [onion 2 (حلقات سميكة), bay-leaf 4, water 0.5 cup, foil]
- do: نكمره في فرن مسخّن على 150 درجة 4 ساعات دون فتح.
  timer: 240
  skill: [sealed-roast]
  cue: يُسحب العظم نظيفًا.
- do: نفصله قطعًا ونسقيه بعصارته، ونحمّره مكشوفًا على 230 درجة 12 دقيقة.
  timer: 12
  cue: تقرمش أطرافه.
