title: تشاتني المانجو الحلو
aliases: [شطني المانجو, صلصة المانجو الهندية, Sweet Mango Chutney]
about: مانجو أخضر في قطر متبّل، يُقدّم في البنغال قرب ختام الوجبة.
course: sauce
serves: 10
minutes: {prep: 15, cook: 30}
picture: sauce golden
steps:
- do: نقلّب البانش فورون والفلفل المجفف والزنجبيل في زيت الخردل دقيقة.
  add: [panch-phoron 1 tsp, dried-chili 2, ginger 15 g (مبشور), mustard-oil 1 tbsp]
  timer: 1
  skill: [tasha]
  cue: تطقطق البذور.
- do: نضيف المانجو الأخضر والكركم والملح والماء، ونغطي 10 دقائق.
  add: [green-mango 500 g (مقشر وشرائح), turmeric 0.25 tsp, salt 0.75 tsp, water 1 cup]
  timer: 10
  skill: [simmer]
  cue: تلين الشرائح.
- do: نضيف السكر ونطهو دون غطاء 16 دقيقة، ثم نبرّده ونحفظه في الثلاجة.
  add: [sugar 220 g]
  timer: 16
  skill: [reduce]
  cue: تشف القطع ويلزج السائل.
