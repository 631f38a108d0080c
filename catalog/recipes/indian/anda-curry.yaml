title: كاري البيض
aliases: [بيض ماسالا, أندا كاري, Egg Curry]
about: بيض مسلوق يُحمّر بالكركم ثم يُطهى في صلصة البصل، من أطباق استراحات الطرق.
course: main
serves: 4
minutes: {prep: 15, cook: 40}
picture: curry orange oval
steps:
- do: نسلق البيض 10 دقائق، ثم نبرّده ونقشره ونشرّطه شرطات خفيفة.
  add: [egg 8]
  timer: 10
  skill: [boil-eggs]
  cue: يتماسك الصفار.
- do: نجففه ونقلّبه في الزيت مع الكركم 3 دقائق ونرفعه.
  add: [vegetable-oil 3 tbsp, turmeric 0.5 tsp]
  timer: 3
  skill: [pan-fry]
  cue: تظهر عليه فقاعات ذهبية.
- do: نحمّر البصل، ثم نضيف معجون الزنجبيل والثوم والطماطم والبهارات والملح ونسبّك، ويستغرق ذلك كله 16 دقيقة.
  add: [onion 2 (مفروم), ginger-garlic-paste 1 tbsp, tomato 3 (مبشورة), coriander 2 tsp, kashmiri-chili 1.5 tsp, garam-masala 0.75 tsp, salt 1.25 tsp]
  timer: 16
  skill: [saute, reduce]
  cue: تثخن الصلصة وتلمع.
- do: نضيف الماء والبيض ونطهو برفق 8 دقائق، وننثر الكزبرة الخضراء.
  add: [water 1.25 cup, cilantro 10 g]
  timer: 8
  skill: [simmer]
  cue: تلتصق الصلصة بالبيض.
