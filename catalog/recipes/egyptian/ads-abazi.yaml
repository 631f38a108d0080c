title: عدس أباظي
aliases: [طاجن عدس أباظي, Abaza Lentils]
about: طاجن عدس أصفر دسم يُنسب إلى الأسرة الأباظية في الشرقية.
course: main
serves: 4
minutes: {prep: 15, cook: 55}
equipment: [فرن, طاجن]
picture: tagine yellow
steps:
- do: نحمّر البصل والثوم في السمن 8 دقائق.
  add: [onion 2 (مفروم), garlic 4 (مهروس), ghee 3 tbsp or vegetable-oil]
  timer: 8
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف العدس المغسول والطماطم والمرق والكمون والملح، ونطبخه على نار هادئة 25 دقيقة مع التقليب أحيانًا.
  add: [red-lentil 1.5 cup, tomato 2 (مبشورة), chicken-stock 4 cup, cumin 1.5 tsp, salt 1.25 tsp]
  timer: 25
  skill: [simmer]
  cue: يذوب العدس ويثخن.
- do: نهرسه وننقله إلى الطاجن ونغطيه بالقشطة، ونخبزه في فرن مسخّن مسبقًا على 200 درجة 20 دقيقة.
  add: [qishta 4 tbsp optional]
  timer: 20
  skill: [mash, bake]
  cue: تتكون قشرة ذهبية.
