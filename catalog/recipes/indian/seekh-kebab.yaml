title: سيخ كباب هندي
aliases: [سيخ كباب, شيخ كباب, Seekh Kebab]
about: كباب دلهي القديمة، لحم مفروم بالنعناع والزنجبيل يُعجن حتى يمسك بالسيخ.
course: main
serves: 4
minutes: {prep: 30, cook: 15, wait: 60}
equipment: [شواية, أسياخ]
picture: skewers brown finger
steps:
- do: نحمّص دقيق الحمص في مقلاة جافة على نار هادئة 3 دقائق.
  add: [chickpea-flour 3 tbsp]
  timer: 3
  skill: [toast]
  cue: تفوح رائحته.
- do: نعجنه مع اللحم والبصل ومعجون الزنجبيل والثوم والفلفل الأخضر والنعناع والبهارات والملح حتى يلزج، ونبرّده ساعة.
  add: [minced-lamb 700 g (بدهنه), onion 1 (مفروم ومعصور), ginger-garlic-paste 1.5 tbsp, green-chili 2 (مفروم), mint 20 g (مفروم), garam-masala 2 tsp, cumin 1 tsp, kashmiri-chili 1 tsp, salt 1.5 tsp]
  wait: 60
- do: نضغط الخليط حول الأسياخ بيد مبللة أصابع طويلة متساوية السمك.
  skill: [skewer]
- do: نشويها على نار قوية 10 دقائق مع التدوير، ونقدمها مع الليمون.
  add: [lemon 1 optional]
  timer: 10
  skill: [grill]
  cue: تتحمّر ولا أثر للون الوردي في داخلها.
