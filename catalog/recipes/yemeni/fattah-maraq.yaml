title: فتة مرق يمنية
aliases: [فتوت بالمرق, فتة باللحم يمنية, Yemeni Broth Fattah]
about: خبز تنور يُغلى في مرق اللحم داخل المقلى حتى يتشربه، ويُقدَّم قبل السلتة.
course: main
serves: 4
minutes: {prep: 15, cook: 105}
picture: fatteh golden
steps:
- do: نحمّر اللحم والبصل في الزيت 10 دقائق.
  add: [bone-in-lamb 800 g, onion 2 (مفروم), vegetable-oil 2 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر البصل.
- do: نضيف الثوم والطماطم والحوائج والملح والماء، ونطهو مغطى 90 دقيقة.
  add: [garlic 3, tomato 1 (مبشورة), hawaij 1 tbsp, salt 1.75 tsp, water 1.5 l]
  timer: 90
  skill: [simmer]
  cue: ينفصل اللحم عن العظم.
- do: نفت الخبز في مقلى ونغمره بالمرق، ونقلبه على نار متوسطة 4 دقائق.
  add: [tannour-bread 400 g]
  timer: 4
  skill: [simmer]
  cue: يلين ويتشرب المرق.
- do: نضع اللحم فوقه وننثر الكراث.
  add: [baladi-leek 20 g (مفروم)]
