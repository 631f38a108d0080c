title: كفتة نرجسية
aliases: [نرجسي كفتة, كفتة بالبيض الهندية, Nargisi Kofta]
about: بيض مسلوق مغلّف باللحم، يشبه زهرة النرجس حين يُشق.
course: main
serves: 4
minutes: {prep: 45, cook: 50, wait: 30}
equipment: [محضرة طعام]
picture: meatballs orange oval
steps:
- do: نطحن اللحم مع دقيق الحمص ومعجون الزنجبيل والثوم والغارام ماسالا والملح حتى يلزج.
  add: [minced-lamb 500 g (قليل الدهن), chickpea-flour 4 tbsp, ginger-garlic-paste 1 tbsp, garam-masala 1.5 tsp, salt 1 tsp]
  skill: [blend]
- do: نجفف البيض المسلوق ونغلّف كل بيضة بطبقة متساوية من اللحم بلا شقوق، ونبرّدها 30 دقيقة.
  add: [boiled-egg 6]
  wait: 30
  skill: [stuff]
- do: نقليها في زيت غزير على 170 درجة 7 دقائق لكل دفعة.
  add: [vegetable-oil (للقلي)]
  timer: 7
  skill: [deep-fry]
  cue: تصير بنية ولا أثر للون الوردي في اللحم.
- do: نحمّر البصل في الزيت، ثم نضيف الطماطم والبهارات والملح ونقلّب، ويستغرق ذلك كله 18 دقيقة.
  group: للصلصة
  add: [onion 2 (مبشور), vegetable-oil 3 tbsp, tomato 3 (مبشورة), coriander 2 tsp, kashmiri-chili 2 tsp, turmeric 0.5 tsp, salt 0.75 tsp]
  timer: 18
  skill: [bhuna]
  cue: ينفصل الزيت.
- do: نضيف الزبادي المخفوق ثم الماء ونحرّك حتى يغلي، ونطهو 12 دقيقة.
  add: [yogurt 120 g or coconut-milk, water 1.5 cup]
  timer: 12
  skill: [cook-yogurt]
  cue: تثخن الصلصة.
- do: نشق الكفتة طوليًا ونصفّها فوق الصلصة الساخنة.
