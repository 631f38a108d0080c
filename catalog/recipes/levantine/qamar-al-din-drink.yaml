title: شراب قمر الدين
aliases: [قمر الدين, عصير قمر الدين, Qamar al-Din]
about: يُصنع من رقائق مشمش غوطة دمشق المجففة في الشمس.
course: drink
labels: [classic, ramadan]
serves: 6
minutes: {prep: 10, wait: 300}
equipment: [خلاط]
picture: cold-drink orange
steps:
- do: نقطّع قمر الدين وننقعه في الماء في الثلاجة 4 ساعات.
  add: [qamar-al-din 400 g, water 1.4 l]
  wait: 240
  skill: [soak]
- do: نخلطه بمائه مع السكر في الخلاط ونصفيه.
  add: [sugar 3 tbsp]
  skill: [blend]
- do: نضيف ماء الزهر ونبرّده ساعة.
  add: [orange-blossom-water 2 tsp]
  wait: 60
