title: بولينتا
aliases: [عصيدة الذرة الإيطالية, بولنتا, Polenta]
about: عصيدة ذرة كانت خبز الشمال الإيطالي، وتُقدم تحت اليخنات.
course: side
serves: 4
minutes: {prep: 5, cook: 50}
picture: porridge yellow
steps:
- do: نغلي الماء مع الملح وزيت الزيتون في قدر ثقيل.
  add: [water 1.2 l, salt 1.25 tsp, olive-oil 2 tbsp]
  skill: [boil]
  cue: يغلي بقوة.
- do: ننثر دقيق الذرة ببطء ونحن نخفق 3 دقائق.
  add: [cornmeal 250 g (خشن)]
  timer: 3
  skill: [whisk]
  cue: يثخن بلا كتل.
- do: نغطي القدر على أهدأ نار 40 دقيقة، ونحرك من القاع بين حين وآخر بحذر من الفقاعات.
  timer: 40
  skill: [simmer]
  cue: تنعم الحبيبات وتنفصل عن الجوانب.
