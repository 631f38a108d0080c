title: كفتة إزمير
aliases: [ازمير كفتة, كفتة تركية بالبطاطس, Izmir Kofte]
about: أصابع كفتة بالكمون تُخبز مع البطاطس والفلفل في صلصة الطماطم.
course: main
serves: 4
minutes: {prep: 25, cook: 55}
equipment: [فرن]
picture: tray-bake red finger
steps:
- do: نخلط اللحم بالبصل والبقسماط والبيض والكمون والملح، ونشكّله أصابع.
  add: [minced-beef 500 g, onion 1 (مبشور), breadcrumb 4 tbsp or gluten-free-breadcrumb, egg 1 optional, cumin 1.5 tsp, salt 1 tsp]
- do: نحمّر البطاطس ثم الكفتة في الزيت، نحو 18 دقيقة للاثنين.
  add: [potato 3 (أصابع غليظة), vegetable-oil 5 tbsp]
  timer: 18
  skill: [pan-fry]
  cue: تتلون من الخارج.
- do: نرصّها في صينية مع الطماطم والفلفل، ونصب معجون الطماطم المذاب في الماء مع الملح.
  add: [tomato 2 (أرباع), green-bell-pepper 2 (شرائح عريضة), tomato-paste 2 tbsp, water 1.5 cup, salt 0.5 tsp]
- do: نخبزها في فرن مسخّن على 200 درجة 35 دقيقة.
  timer: 35
  skill: [bake]
  cue: تلين البطاطس ولا أثر للون الوردي في الكفتة.
