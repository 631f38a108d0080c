title: الجزر المعسّل بالقرفة
aliases: [خيزو معسل, Moroccan Candied Carrots]
about: من السلطات الحلوة في الضيافة الفاسية، يُعطَّر بماء الزهر.
course: salad
serves: 4
minutes: {prep: 10, cook: 30}
picture: vegetables orange
steps:
- do: نطهو الجزر مع الماء والزيت والملح مغطى 18 دقيقة.
  add: [carrot 500 g (أصابع), water 250 ml, vegetable-oil 2 tbsp, salt 0.25 tsp]
  timer: 18
  skill: [simmer]
  cue: يلين.
- do: نضيف العسل والقرفة، ونطهو دون غطاء 12 دقيقة.
  add: [honey 3 tbsp, cinnamon 1 tsp]
  timer: 12
  skill: [reduce]
  cue: يغلّفه شراب لامع.
- do: نرشه بماء الزهر والسمسم ونقدمه فاترًا.
  add: [orange-blossom-water 2 tsp, sesame 2 tsp optional]
