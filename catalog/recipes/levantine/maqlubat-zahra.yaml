title: مقلوبة الزهرة
aliases: [مقلوبة قرنبيط, مقلوبة دجاج وزهرة, Cauliflower Maqluba]
about: مقلوبة الشتاء في فلسطين والأردن، بالقرنبيط المقلي والدجاج والكمون.
course: main
serves: 6
minutes: {prep: 30, cook: 90, wait: 10}
picture: rice-platter yellow dome
steps:
- do: نسلق الدجاج في الماء مع البصل والهيل والملح 30 دقيقة.
  add: [chicken-pieces 1.4 kg, water 1.5 l, onion 1, cardamom 5, salt 1.5 tsp]
  timer: 30
  skill: [simmer, skim]
  cue: يقارب النضج.
- do: نقلي زهرات القرنبيط وشرائح البطاطس على دفعات في زيت حرارته 180 درجة 6 دقائق.
  add: [cauliflower 1 kg, potato 2, vegetable-oil]
  timer: 6
  skill: [deep-fry]
  cue: تصير ذهبية داكنة.
- do: نخلط الأرز المغسول بالثوم والبهارات والملح.
  add: [short-grain-rice 600 g, garlic 6 (شرائح), cumin 2 tsp, turmeric 1 tsp, allspice 2 tsp, salt 1 tsp]
- do: نرصّ البطاطس ثم الدجاج والقرنبيط والأرز، ونغمره بالكاد بماء السلق، ونطهوه مغطى على نار هادئة 30 دقيقة.
  timer: 30
  skill: [layer, absorb-rice]
  cue: ينضج الأرز ويبلغ الدجاج 74 درجة.
- do: نريح القدر 10 دقائق ثم نقلبه.
  wait: 10
  skill: [flip-pot]
