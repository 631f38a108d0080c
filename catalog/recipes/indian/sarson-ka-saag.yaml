title: سارسون كا ساغ
aliases: [ساغ أوراق الخردل, ساج بنجابي, Sarson ka Saag]
about: أوراق خردل تُطهى طويلًا وتُهرس، طبق الشتاء في قرى البنجاب.
course: main
serves: 4
minutes: {prep: 25, cook: 75}
picture: curry green
steps:
- do: نطهو أوراق الخردل والسبانخ مع الزنجبيل والفلفل الأخضر والملح والماء، مغطاة على نار هادئة 45 دقيقة.
  add: [mustard-greens 700 g (مفرومة), spinach 300 g, ginger 25 g, green-chili 3, salt 1.25 tsp, water 1.5 cup]
  timer: 45
  skill: [simmer]
  cue: تلين السيقان تمامًا.
- do: نهرسها هرسًا خشنًا، وننثر دقيق الذرة مع التحريك ونطهو بغطاء موارب على نار هادئة 20 دقيقة.
  add: [cornmeal 3 tbsp]
  timer: 20
  skill: [mash]
  cue: تثخن ولا ينفصل ماؤها.
- do: نحمّر البصل والثوم في السمن 8 دقائق ونخلطهما بها، ونقدمها وعليها الزبدة.
  add: [onion 1 (مفروم), garlic 6, ghee 3 tbsp or mustard-oil, butter 20 g optional]
  timer: 8
  skill: [tasha]
  cue: يصير البصل ذهبيًا.
