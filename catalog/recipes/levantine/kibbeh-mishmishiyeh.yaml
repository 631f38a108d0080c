title: كبة مشمشية
aliases: [مشمشية بالفول واللبن, Kibbeh Mishmishiyeh]
about: كبة دمشقية صغيرة بحجم حبة المشمش، تُطبخ في الربيع مع الفول الأخضر واللبن.
course: main
serves: 6
minutes: {prep: 60, cook: 55, wait: 20}
equipment: [محضّرة طعام]
picture: soup white ball
steps:
- do: نغسل البرغل ونتركه رطبًا 20 دقيقة، ثم نطحنه مع اللحم والبهارات والملح وندعكه.
  group: للكبة
  add: [fine-bulgur 200 g, minced-beef 250 g (بلا دهن), kibbeh-spice 1.5 tsp, salt 1 tsp]
  wait: 20
  skill: [knead]
- do: نشكّله كرات صغيرة مجوفة، ونحشوها بقليل من اللية.
  add: [tail-fat 70 g (مفرومة)]
  skill: [shape-kibbeh]
- do: نقلّب الفول في السمن، ثم نضيف الماء ونطهوه 18 دقيقة.
  group: للمرق
  add: [fresh-fava 450 g (حب), ghee 1 tbsp or olive-oil, water 2.5 cup]
  timer: 18
  skill: [simmer]
  cue: يطرى الفول.
- do: نخفق الزبادي بالنشا والملح، ونحرّكه في قدر آخر على النار 12 دقيقة.
  add: [yogurt 1.25 kg, cornstarch 3 tbsp, salt 1.5 tsp]
  timer: 12
  skill: [cook-yogurt]
  cue: يغلي وهو أملس.
- do: نضيف الفول بمائه والكبة، ونطهو دون غطاء 18 دقيقة.
  timer: 18
  cue: لا أثر للون الوردي في الكبة.
- do: نقلّب الثوم والكزبرة في السمن دقيقة ونضيفهما.
  add: [garlic 4 (مهروس), cilantro 0.5 (مفرومة), ghee 1 tbsp or olive-oil]
  timer: 1
  skill: [tasha]
  cue: تفوح الرائحة.
