title: منسف دجاج
aliases: [منسف الدجاج, منسف جاج, منسف فراخ, منسف دجاج باللبن, منسف دجاج بالجميد, Chicken Mansaf]
about: منسف أيام الأسبوع، أخف من منسف اللحم وأسرع، وشرابه من الجميد السائل واللبن.
course: main
labels: [guests]
serves: 5
minutes: {prep: 25, cook: 75}
equipment: [خلاط]
picture: rice-platter yellow
steps:
- do: نغمر الدجاج بالماء ونغليه ونرفع رغوته، ثم نضيف البصل والهيل والغار ونسلقه على نار هادئة 30 دقيقة. نرفعه ونصفي مرقه.
  group: للدجاج والشراب
  add: [chicken-pieces 1.4 kg, water 1.2 l, onion 1 (أنصاف), cardamom 5, bay-leaf 2]
  timer: 30
  skill: [simmer, skim]
  cue: تخرج من أسمك قطعة عصارة صافية.
- do: نخلط الجميد والزبادي والنشا في الخلاط، ونحرّكها في قدر على نار متوسطة دون توقف 10 دقائق.
  add: [jameed 500 g (سائل), yogurt 500 g (كامل الدسم), cornstarch 1 tbsp]
  timer: 10
  skill: [blend, cook-yogurt]
  cue: يغلي الشراب وهو أملس غير متحبب.
- do: نخففه بنحو نصف المرق، وننزل فيه الدجاج ونتركه مكشوفًا على نار هادئة 15 دقيقة. لا نملّحه قبل أن نتذوقه، فالجميد مالح.
  add: [salt]
  timer: 15
  skill: [simmer]
  cue: يبلغ الدجاج 74 درجة ويلين عند العظم.
- do: بينما الدجاج في الشراب نغسل الأرز وننقعه 15 دقيقة ونصفيه.
  group: للأرز
  add: [short-grain-rice 500 g]
  wait: 15
  skill: [soak]
- do: في قدر آخر نقلّب الأرز بالسمن والكركم والملح، ونصب الماء المغلي ونغطيه على أهدأ نار 18 دقيقة.
  add: [ghee 3 tbsp, turmeric 0.75 tsp, salt 1 tsp, water 700 ml]
  timer: 18
  skill: [absorb-rice]
  cue: يشرب الأرز ماءه ويطرى.
- do: نقلّب اللوز في الزيت على نار متوسطة 3 دقائق.
  group: للتقديم
  add: [almond 60 g optional (أنصاف مقشرة), vegetable-oil 2 tsp optional]
  timer: 3
  skill: [toast]
  cue: يشقرّ لونه.
- do: نبسط خبز الصاج في طبق كبير ونبلله بالشراب، ونكوّم الأرز ثم الدجاج، وننثر اللوز والبقدونس. نضع باقي الشراب في أوعية صغيرة.
  add: [saj-bread 2 optional, parsley 0.25 (مفروم)]
  skill: [layer]
