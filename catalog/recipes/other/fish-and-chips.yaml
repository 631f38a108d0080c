title: فيش آند تشيبس
aliases: [سمك فيليه مقلي مع البطاطس, فش اند شبس, Fish and Chips]
about: سمك الإنجليز المقلي، ينتفخ غلافه بالماء الفوار البارد.
course: main
labels: [kids]
serves: 4
minutes: {prep: 25, cook: 35}
picture: fillet golden
steps:
- do: نغسل أصابع البطاطس ونجففها، ونقليها في زيت غزير على 160 درجة 10 دقائق ونرفعها.
  add: [potato 900 g, vegetable-oil]
  timer: 10
  skill: [deep-fry]
  cue: تلين دون لون.
- do: نخلط الدقيق والبيكنج باودر والملح بالماء الفوار خلطًا سريعًا.
  add: [flour 170 g or gluten-free-flour, baking-powder 1.5 tsp or gluten-free-baking-powder, salt 1 tsp, sparkling-water 260 ml]
- do: نجفف السمك ونمرره في النشا ثم في الخليط، ونقليه على دفعتين على 185 درجة 6 دقائق.
  add: [white-fish-fillet 600 g, cornstarch 3 tbsp]
  timer: 6
  cue: يقرمش ويبيضّ لحمه.
- do: نعيد البطاطس إلى الزيت 3 دقائق، ونملّحها ونقدّمها مع السمك والليمون.
  add: [salt 0.5 tsp, lemon 1]
  timer: 3
  cue: تصير ذهبية.
