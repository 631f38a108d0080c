title: هندبة بالزيت
aliases: [هندباء بالبصل, علت, Hindbeh]
about: هندباء برية تُسلق لتخف مرارتها، وتُغطى بالبصل المقرمش.
course: side
serves: 4
minutes: {prep: 20, cook: 40}
picture: vegetables green
steps:
- do: نغسل الهندباء ونقطّعها ونسلقها في الماء 10 دقائق، ثم نشطفها ونعصرها.
  add: [dandelion-greens 1 kg, water]
  timer: 10
  skill: [boil, drain]
  cue: تلين سيقانها.
- do: نقلي البصل في زيت الزيتون على نار متوسطة 20 دقيقة، ونرفع نصفه.
  add: [onion 4 (أجنحة), olive-oil 120 ml]
  timer: 20
  skill: [pan-fry]
  cue: يصير بنيًا.
- do: نضيف الهندباء والثوم والملح إلى المقلاة ونقلّب 7 دقائق.
  add: [garlic 3 (مهروس), salt 1 tsp]
  timer: 7
  skill: [saute]
  cue: تتشرب الزيت.
- do: نضيف عصير الليمون وننثر البصل المحمر.
  add: [lemon-juice 3 tbsp]
