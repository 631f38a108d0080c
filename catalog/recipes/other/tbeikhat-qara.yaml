title: طبيخة قرعة ليبية
aliases: [طبيخة قرعة وحمص, طبيخة بكيوة, Libyan Pumpkin Stew]
about: طبيخة حارة تحلّيها القرعة الحمراء والزبيب.
course: main
serves: 4
minutes: {prep: 15, cook: 95}
picture: stew orange
steps:
- do: نحمّر اللحم والبصل في الزيت مع معجون الطماطم والكركم والشطة والزنجبيل 10 دقائق.
  add: [lamb 500 g (مكعبات), onion 2 (مفروم), olive-oil 4 tbsp, tomato-paste 2 tbsp, turmeric 1 tsp, chili-powder 1 tsp, ground-ginger 0.5 tsp]
  timer: 10
  cue: يذبل البصل ويحمرّ الزيت.
- do: نضيف الماء والملح ونغطيه على نار هادئة 60 دقيقة.
  add: [water 900 ml, salt 1.5 tsp]
  timer: 60
  skill: [stew]
  cue: يلين اللحم.
- do: نضيف القرع والحمص والزبيب ونكمل 25 دقيقة.
  add: [pumpkin 700 g (قطع كبيرة), cooked-chickpea 240 g, raisin 50 g]
  timer: 25
  cue: يلين القرع دون أن يذوب.
