title: شعوبية
aliases: [شعوبية صنعانية, Shaoubiya]
about: رقائق مورّقة بالسمن ومسقاة بالقطر، تُباع مع الرواني في رمضان بصنعاء.
course: sweet
labels: [ramadan]
serves: 8
minutes: {prep: 60, cook: 45, wait: 90}
equipment: [فرن]
picture: layered-pastry golden diamond
steps:
- do: نغلي السكر والماء وعصير الليمون والهيل 10 دقائق ونبرّده.
  group: للقطر
  add: [sugar 350 g, water 1 cup, lemon-juice 1 tsp, cardamom 3]
  timer: 10
  skill: [syrup]
  cue: يغلف الملعقة.
- do: نعجن الدقيق والملح والبيض والماء عجينة ناعمة، ونقسمها كرات صغيرة ونغطيها ساعة.
  group: للعجين
  add: [flour 400 g, salt 0.5 tsp, egg 1, water 180 ml]
  wait: 60
  skill: [knead]
- do: نفرد الكرات على النشا حتى تشف، ونرصها في صينية وندهن كل طبقة بالسمن، وننثر اللوز في الوسط.
  add: [cornstarch 60 g, ghee 180 g or vegan-butter, almond 80 g optional (مجروش)]
  skill: [roll-dough, laminate]
- do: نبرّدها 30 دقيقة ثم نقطعها معينات.
  wait: 30
- do: نخبزها في فرن مسخّن مسبقًا على 180 درجة 35 دقيقة، ونسقيها ساخنة بالقطر.
  timer: 35
  skill: [bake]
  cue: ترتفع الطبقات وتصير ذهبية.
