title: الهركمة المغربية بالحمص
aliases: [الكرعين بالحمص, فراكش, Moroccan Hergma]
about: كوارع تُطهى ساعات مع الحمص والقمح حتى يصير مرقها لزجًا، وتكثر بعد عيد الأضحى.
course: main
serves: 5
minutes: {prep: 25, cook: 265, wait: 600}
picture: stew orange
steps:
- do: ننقع الحمص والقمح في ماء وفير 10 ساعات ثم نصفيهما.
  add: [chickpea 250 g, wheat 100 g optional, water]
  wait: 600
  skill: [soak]
- do: نكشط الكوارع ونغسلها، ونغليها في ماء يغمرها 10 دقائق ثم نرمي ماءها.
  add: [trotters 1.8 kg (مقطعة), water]
  timer: 10
  skill: [blanch]
  cue: تطفو الرغوة.
- do: نغلي الكوارع والحمص والقمح مع البصل والثوم والزيت والبهارات والماء غليًا قويًا 15 دقيقة.
  add: [onion 2 (مفروم), garlic 8, olive-oil 4 tbsp, paprika 1 tbsp, cumin 2 tsp, ground-ginger 2 tsp, turmeric 1 tsp, water 2.2 l]
  timer: 15
  cue: يغلي المرق كله.
- do: نغطي القدر ونطهو على نار هادئة 220 دقيقة، ونتفقد الماء بين حين وآخر.
  timer: 220
  skill: [braise]
  cue: ينفصل اللحم عن العظم وتُهرس الحبة بسهولة.
- do: نضيف الملح والزبيب، ونطهو دون غطاء 20 دقيقة.
  add: [salt 2 tsp, raisin 80 g optional]
  timer: 20
  cue: يصير المرق لزجًا.
