title: عجة تونسية بالمرقاز
aliases: [عجة مرقاز, عجة تونسية, Ojja Merguez]
about: العجة في تونس صلصة طماطم حارة يُفقس فيها البيض، لا قرص مقلي.
course: main
serves: 3
minutes: {prep: 10, cook: 27}
picture: eggs red
steps:
- do: نحمّر المرقاز في الزيت 5 دقائق.
  add: [merguez 300 g (مقطع), olive-oil 3 tbsp]
  timer: 5
  cue: يتحمر من الخارج.
- do: نضيف الثوم والفلفل والطماطم ومعجون الطماطم والهريسة والكراوية والملح والماء، ونطبخها 17 دقيقة.
  add: [garlic 4, green-bell-pepper 1 (مكعبات), tomato 3 (مبشورة), tomato-paste 1 tbsp, harissa 2 tsp, caraway 1 tsp, salt 0.5 tsp, water 0.75 cup]
  timer: 17
  skill: [reduce]
  cue: تثخن الصلصة والمرقاز ناضج من الداخل.
- do: نكسر البيض فيها ونحرّك بياضه قليلًا، ونغطيه 5 دقائق.
  add: [egg 4]
  timer: 5
  cue: يتماسك البيض.
