title: غوشتابا
aliases: [جوشتابا, كرات اللحم الكشميرية, Gushtaba]
about: كرات لحم مدقوق في الزبادي، تُختم بها وليمة الوازوان في كشمير.
course: main
serves: 5
minutes: {prep: 60, cook: 70}
equipment: [مدقة لحم]
picture: meatballs white ball
steps:
- do: ننزع عروق اللحم وندقه باردًا على لوح ثقيل، ونضيف اللية والهيل والملح تدريجيًا حتى يصير عجينة فاتحة مطاطية.
  add: [lamb 700 g (هبرة الفخذ), tail-fat 120 g, ground-cardamom 0.5 tsp, salt 1.25 tsp]
  skill: [pound]
- do: نشكّله بيدين مبللتين كرات كبيرة ملساء بلا شقوق.
  skill: [shape-balls]
- do: ننزلها في مرق اللحم وهو يغلي برفق على نار هادئة، ونتركها مغطاة 25 دقيقة.
  add: [meat-stock 1 l]
  timer: 25
  skill: [poach]
  cue: تطفو وتتماسك.
- do: نخفق الزبادي ونطبخه في قدر أخرى مع التحريك المستمر 15 دقيقة.
  group: للصلصة
  add: [yogurt 750 g (كامل الدسم)]
  timer: 15
  skill: [cook-yogurt]
  cue: يغلي وينقص ثلثه.
- do: نضيف السمن والثوم والبهارات والملح والكرات ونصف مرقها، ونطهو دون غطاء على نار هادئة 30 دقيقة ثم ننثر النعناع المجفف.
  add: [ghee 3 tbsp or vegetable-oil, garlic 3 (مهروس), fennel-seed 1 tbsp (مطحونة), ground-ginger 2 tsp, black-cardamom 2, salt 0.75 tsp, dried-mint 1 tsp]
  timer: 30
  skill: [simmer]
  cue: تصير الكرات إسفنجية ولا أثر للون الوردي فيها.
