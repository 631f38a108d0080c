title: ملاح النعيمية
aliases: [نعيمية, ملاح نعيمية, Mullah Naimiya]
about: يجمع حمرة التقلية وحموضة الروب، وتدخله الدكوة.
course: main
serves: 5
minutes: {prep: 15, cook: 55}
picture: stew orange
steps:
- do: نحمّر البصل في الزيت، ثم نضيف اللحم ونقلّب، نحو 18 دقيقة.
  add: [onion 2 (مفروم ناعمًا), vegetable-oil 4 tbsp, minced-beef 250 g]
  timer: 18
  cue: يتحمر البصل ولا أثر للون الوردي.
- do: نضيف معجون الطماطم والماء والكزبرة والملح ونطبخه 20 دقيقة.
  add: [tomato-paste 3 tbsp, water 2.5 cup, coriander 1 tsp, salt 1.5 tsp]
  timer: 20
  cue: تتسبك الصلصة.
- do: نخفق الزبادي بزبدة الفول السوداني، ونضيفه ونحرّك 10 دقائق.
  add: [yogurt 400 g, peanut-butter 2 tbsp or cornstarch 1 tbsp]
  timer: 10
  skill: [cook-yogurt]
  cue: يغلي ويصير برتقاليًا.
- do: نخفق فيه الويكة والثوم ونتركه 5 دقائق.
  add: [dried-okra 1.5 tbsp, garlic 3]
  timer: 5
  cue: يثخن.
