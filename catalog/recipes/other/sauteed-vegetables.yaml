title: خضار سوتيه
aliases: [خضار سوتيه بالثوم, خضار مشوحة, Sauteed Vegetables]
about: تُسلق سلقًا خاطفًا ثم تُشوّح فتحتفظ بلونها وقرمشتها.
course: side
labels: [classic]
serves: 4
minutes: {prep: 15, cook: 10}
picture: vegetables green
steps:
- do: نسلق الجزر والفاصوليا والبروكلي 4 دقائق، وننقلها إلى ماء بارد ونصفيها.
  add: [carrot 2 (أصابع), green-bean 200 g, broccoli 250 g (زهرات)]
  timer: 4
  skill: [blanch]
  cue: يزهو لونها.
- do: نشوّح الكوسا والثوم في الزيت، ونضيف باقي الخضار ونقلّب على نار عالية 5 دقائق.
  add: [zucchini 1 (أنصاف دوائر), garlic 2, olive-oil 2 tbsp]
  timer: 5
  skill: [saute]
  cue: تلين وتبقى متماسكة.
- do: نتبّلها بالملح والفلفل الأسود.
  add: [salt 0.75 tsp, black-pepper 0.25 tsp]
