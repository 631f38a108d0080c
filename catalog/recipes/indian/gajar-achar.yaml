title: أچار الجزر
aliases: [مخلل جزر هندي, Gajar ka Achar]
about: مخلل شتوي سريع من البنجاب، لذعته من الخردل المجروش.
course: sauce
serves: 12
minutes: {prep: 20, cook: 4, wait: 1440}
equipment: [برطمان معقم]
picture: pickles orange finger
steps:
- do: نقطع الجزر أصابع والفلفل الأخضر أنصافًا ونجففهما جيدًا، وندق بذور الخردل والشمر.
  add: [carrot 500 g, green-chili 5, mustard-seed 2 tbsp, fennel-seed 1 tbsp]
  skill: [chop, pound]
- do: نسخّن زيت الخردل ونقلّب فيه الجزر والفلفل 3 دقائق.
  add: [mustard-oil 5 tbsp]
  timer: 3
  cue: يلمع الجزر ويبقى صلبًا.
- do: نطفئ النار، ونضيف المدقوق والكركم والفلفل الكشميري والملح والخل.
  add: [turmeric 1 tsp, kashmiri-chili 2 tsp, salt 1 tbsp, vinegar 5 tbsp]
- do: نعبئه باردًا ونتركه في الثلاجة 24 ساعة، ويؤكل خلال أسبوعين.
  wait: 1440
  skill: [quick-pickle]
