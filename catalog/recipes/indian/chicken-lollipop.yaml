title: لوليبوب الدجاج
aliases: [تشكن لوليبوب, مصاصات الدجاج, Chicken Lollipop]
about: أجنحة يُكشط لحمها إلى طرف العظمة فتشبه المصاصة، من مقبلات المطاعم الهندية الصينية.
course: side
serves: 4
minutes: {prep: 35, cook: 24, wait: 60}
picture: fritters red ball
steps:
- do: نفصل الأجنحة عند المفاصل ونستبعد أطرافها، وننزع العظمة الرفيعة من القطعة الوسطى. نقطع الأوتار حول طرف كل عظمة وندفع اللحم إلى الطرف الآخر حتى يتكوّر.
  add: [chicken-wing 10]
  skill: [debone]
- do: نتبّلها بمعجون الزنجبيل والثوم وصلصة الصويا والخل والفلفل الكشميري والملح، ونبرّدها ساعة.
  add: [ginger-garlic-paste 1 tbsp, soy-sauce 1 tbsp or coconut-aminos, vinegar 1 tbsp, kashmiri-chili 1 tbsp, salt 0.75 tsp]
  wait: 60
  skill: [marinate]
- do: نخفق البيض مع النشا والدقيق والماء خليطًا سميكًا، ونغمس فيه كرات اللحم ونحن نمسك العظمة.
  add: [egg 1 or water 2 tbsp, cornstarch 5 tbsp, flour 4 tbsp or rice-flour, water 2 tbsp]
  skill: [mix-batter]
- do: نقليها في زيت غزير على 170 درجة 8 دقائق لكل دفعة.
  add: [vegetable-oil (للقلي)]
  timer: 8
  skill: [deep-fry]
  cue: تقرمش ولا أثر للون الوردي عند العظم.
