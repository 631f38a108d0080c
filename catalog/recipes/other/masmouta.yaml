title: مسموطة
aliases: [مصموطة, مسموطة الأهوار, Masmouta]
about: مرق السمك المجفف في الأهوار والبصرة، ويُفطر عليه صباح عيد الفطر.
course: main
serves: 4
minutes: {prep: 15, cook: 50, wait: 180}
picture: stew yellow
steps:
- do: نغسل السمك وننقعه في الثلاجة 3 ساعات، ونبدّل ماءه مرتين.
  add: [dried-fish 400 g]
  wait: 180
- do: نغليه في ماء جديد 10 دقائق ونرمي الماء.
  timer: 10
  skill: [boil]
  cue: يلين قليلًا وتخف ملوحته.
- do: نشوّح البصل والثوم في الزيت مع الكركم والبهارات 6 دقائق.
  add: [onion 2 (مفروم), garlic 6, vegetable-oil 2 tbsp, turmeric 1.5 tsp, mixed-spice 2 tsp]
  timer: 6
  cue: يذبل البصل.
- do: نضيف السمك واللومي والماء ونغطيه على نار هادئة 30 دقيقة، وننتبه للحسك عند الأكل.
  add: [dried-lime 3, water 1.25 l]
  timer: 30
  cue: ينفصل السمك عن عظمه.
