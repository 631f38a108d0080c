title: عيدان البطاطس الصينية بالخل
aliases: [تودو سي, Chinese Shredded Potatoes]
about: تُغسل البطاطس من نشاها وتُقلّب سريعًا فتبقى مقرمشة بيضاء.
course: side
serves: 3
minutes: {prep: 15, cook: 5}
picture: saute cream threads
steps:
- do: نقطع البطاطس عيدانًا رفيعة جدًا، ونغسلها حتى يصفو ماؤها ونجففها.
  add: [potato 450 g]
  skill: [chop]
- do: نحرّك فلفل سيشوان والفلفل المجفف والثوم في الزيت دقيقة.
  add: [sichuan-pepper 0.5 tsp, dried-chili 3, garlic 2, vegetable-oil 2 tbsp]
  timer: 1
  cue: يغمق الفلفل قليلًا.
- do: نضيف البطاطس والملح والخل ونقلّب على نار قوية 4 دقائق، ونختم بالبصل الأخضر.
  add: [salt 0.75 tsp, rice-vinegar 1.5 tbsp, green-onion 1]
  timer: 4
  skill: [stir-fry]
  cue: تشف العيدان ولا تتكسر.
