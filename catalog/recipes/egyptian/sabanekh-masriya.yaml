title: سبانخ بالصلصة والحمص
aliases: [سبانخ مصرية, سبانخ بالشبت, Egyptian Spinach Stew]
about: السبانخ في مصر حمراء بالطماطم، ومعها الشبت وحفنة من الحمص.
course: main
serves: 4
minutes: {prep: 20, cook: 42}
picture: stew green
steps:
- do: نشوّح البصل واللحم في الزيت 10 دقائق.
  add: [onion 1 (مفروم), minced-beef 250 g, vegetable-oil 2 tbsp]
  timer: 10
  skill: [saute]
  cue: لا أثر للون الوردي.
- do: نضيف الطماطم والماء والحمص والأرز والملح، ونغليها بهدوء 15 دقيقة.
  add: [passata 1.5 cup, water 1.5 cup, cooked-chickpea 150 g, short-grain-rice 2 tbsp, salt 1.25 tsp]
  timer: 15
  skill: [simmer]
  cue: يلين الأرز.
- do: نضيف السبانخ والشبت على دفعات، ونطبخها 12 دقيقة.
  add: [spinach 800 g (مغسولة ومقطعة), dill 0.5 (مفروم)]
  timer: 12
  cue: تذبل وتختلط بالصلصة.
- do: نحمّر الثوم والكزبرة في الزيت دقيقتين ونقلّبهما فيها.
  add: [garlic 5 (مهروس), coriander 1 tsp, vegetable-oil 1 tbsp]
  timer: 2
  skill: [tasha]
  cue: يصفرّ الثوم.
