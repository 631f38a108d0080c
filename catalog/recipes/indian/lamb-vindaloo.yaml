title: فندالو اللحم
aliases: [فيندالو, Lamb Vindaloo]
about: كاري غوا الحار الحامض، برتغالي الأصل وعماده الخل والثوم.
course: main
serves: 4
minutes: {prep: 20, cook: 95, wait: 480}
equipment: [خلاط]
picture: curry red
steps:
- do: نطحن الثوم والزنجبيل والبهارات مع الخل والملح معجونًا ناعمًا.
  add: [garlic 12, ginger 25 g, dried-chili 4, kashmiri-chili 1.5 tbsp, cumin-seed 2 tsp, black-peppercorn 1 tsp, clove 5, cinnamon 0.5 tsp, apple-vinegar 80 ml, salt 1.75 tsp]
  skill: [blend]
- do: نغطي اللحم بالمعجون في وعاء زجاجي ونبرّده 8 ساعات.
  add: [lamb 800 g (مكعبات)]
  wait: 480
  skill: [marinate]
- do: نشوّح البصل في الزيت على نار متوسطة 10 دقائق.
  add: [onion 2 (مفروم), vegetable-oil 4 tbsp]
  timer: 10
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف اللحم بتتبيلته ونقلّب 8 دقائق.
  timer: 8
  skill: [brown]
  cue: تخف رائحة الخل.
- do: نضيف الماء والجاجري، ونغطي على نار هادئة 75 دقيقة.
  add: [water 1.5 cup, jaggery 2 tsp or brown-sugar]
  timer: 75
  skill: [stew]
  cue: يُقطع اللحم بالملعقة وتثخن الصلصة.
