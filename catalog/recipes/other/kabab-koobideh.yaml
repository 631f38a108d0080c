title: كباب كوبيده
aliases: [كباب إيراني, چلو كباب, Kabab Koobideh]
about: كباب إيران المفروم، لا يمسكه على السيخ إلا العجن والبصل المعصور.
course: main
serves: 4
minutes: {prep: 35, cook: 12, wait: 180}
equipment: [شواية, أسياخ عريضة]
picture: skewers brown
steps:
- do: نبشر البصل ونعصره جيدًا.
  add: [onion 2]
- do: نعجنه مع اللحمين والملح والفلفل الأسود والزعفران حتى يصير لزجًا، ونبرّده 3 ساعات.
  add: [minced-lamb 400 g (بدهنه), minced-beef 350 g, salt 1.5 tsp, black-pepper 0.5 tsp, saffron pinch]
  wait: 180
- do: نمدّه على الأسياخ ونحززه بالأصابع.
  skill: [skewer]
- do: نشويه مع الطماطم فوق جمر قوي 9 دقائق، ونقلّبه بسرعة في أولها.
  add: [tomato 4]
  timer: 9
  skill: [grill]
  cue: لا أثر للون الوردي.
- do: ندهنه بالزبدة ونرش السماق.
  add: [butter 20 g optional, sumac 2 tsp]
