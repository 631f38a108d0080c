title: مضغوط دجاج
aliases: [مضغوط, كبسة مضغوط, Madghoot]
about: يُطبخ الأرز والدجاج معًا تحت الضغط، فتخرج الحبة رطبة مشبعة بالصلصة.
course: main
labels: [classic]
serves: 4
minutes: {prep: 15, cook: 40, wait: 10}
equipment: [قدر ضغط]
picture: rice-platter red
steps:
- do: نشوّح البصل في الزيت في قدر الضغط 6 دقائق.
  add: [onion 2 (مفروم), vegetable-oil 4 tbsp]
  timer: 6
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف الدجاج والثوم والطماطم ومعجونها والبهارات واللومي والملح، ونطهو مغطى دون ضغط على نار هادئة 18 دقيقة.
  add: [chicken 1 kg (ثماني قطع), garlic 4, tomato 3 (مبشورة), tomato-paste 3 tbsp, kabsa-spice 1.5 tbsp, dried-lime 2, salt 2.5 tsp]
  timer: 18
  skill: [simmer]
  cue: تتسبك الصلصة.
- do: نضيف الأرز المغسول والماء والفلفل الحار، ونغلق القدر ونطهو على نار هادئة 10 دقائق من الصفير.
  add: [parboiled-rice 500 g, water 700 ml, green-chili 2]
  timer: 10
  skill: [pressure-cook]
  cue: يخرج البخار بانتظام.
- do: نطفئ ونتركه 10 دقائق، ولا نفتحه حتى يزول الضغط كله.
  wait: 10
  cue: ينفصل الدجاج عن العظم.
