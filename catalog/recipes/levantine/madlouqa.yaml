title: مدلوقة
aliases: [مدلوقة شامية, Madlouqa]
about: حلوى دمشقية طرية من الكنافة الناعمة، تُدلق في الصحن وتُغطى بالقشطة.
course: sweet
serves: 8
minutes: {prep: 20, cook: 15, wait: 60}
equipment: [محضّرة طعام]
picture: tray-sweet golden disc
steps:
- do: نطحن الكنافة ناعمًا.
  add: [kunafa 350 g]
  skill: [blend]
- do: نقلّبها في السمن على نار هادئة 10 دقائق.
  add: [ghee 110 g or vegan-butter]
  timer: 10
  skill: [toast]
  cue: تصير شقراء.
- do: نضيف القطر والحليب وماء الزهر، ونحرّك 5 دقائق.
  add: [sugar-syrup 1.25 cup, milk 120 ml or oat-milk, orange-blossom-water 1 tbsp]
  timer: 5
  cue: تصير عجينة لينة.
- do: نمدّها في صحن ونتركها تبرد ساعة.
  wait: 60
- do: نغطيها بالقشطة والفستق والكاجو.
  add: [qishta 400 g or coconut-cream, pistachio 40 g optional, cashew 40 g optional]
  skill: [layer]
