title: دجاج محشي كويتي
aliases: [دياي محشي, دجاج بالحشو, Kuwaiti Stuffed Chicken]
about: دجاجة تُملأ بحشو المجبوس، نخي وبصل وزبيب، وتُدهن بالزعفران.
course: main
serves: 4
minutes: {prep: 35, cook: 115}
equipment: [فرن]
picture: roast golden
steps:
- do: نشوّح البصل في الزيت 12 دقيقة، ثم نضيف الحمص والزبيب واللومي والملح والبيض.
  group: للحشو
  add: [onion 3 (مفروم), vegetable-oil 3 tbsp, cooked-chickpea 150 g, raisin 60 g, ground-dried-lime 2 tsp, salt 0.5 tsp, boiled-egg 2 optional]
  timer: 12
  skill: [saute]
  cue: يصير البصل ذهبيًا.
- do: ندعك الدجاج بالبهارات والزعفران والملح والزيت، ونحشوه بنحو نصف الحشو دون كبس، ونخيطه ونربط رجليه بالخيط. نحفظ الباقي في الثلاجة.
  group: للدجاجة
  add: [chicken 1.5 kg, gulf-spice 1 tbsp, saffron pinch, salt 2 tsp, vegetable-oil 2 tbsp, twine]
  skill: [stuff-whole]
- do: نضعه في صينية مع الماء ونغطيه بورق الألمنيوم، ونشويه في فرن مسخَّن إلى 190 درجة 80 دقيقة.
  add: [water 1 cup, foil 1]
  timer: 80
  skill: [roast]
  cue: تخرج من الفخذ عصارة صافية.
- do: نكشفه ونحمّره على 220 درجة 20 دقيقة.
  timer: 20
  skill: [roast]
  cue: يتحمر ويبلغ وسط الحشو 74 درجة.
- do: في الأثناء نسخّن بقية الحشو مع قليل من مرق الصينية على نار متوسطة 5 دقائق، ثم ننزع الخيط ونقدّمها حول الدجاج.
  timer: 5
  cue: يسخن الحشو حتى قلبه.
