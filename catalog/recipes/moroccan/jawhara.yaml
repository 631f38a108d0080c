title: الجوهرة
aliases: [بسطيلة الحليب, الكنافة الفاسية, Jawhara Milk Bastilla]
about: تحلية فاسية من أوراق مقلية تتخللها كريمة بماء الزهر، تُركَّب لحظة التقديم.
course: sweet
labels: [guests]
serves: 6
minutes: {prep: 25, cook: 20, wait: 60}
picture: layered-pastry cream disc
steps:
- do: نذيب النشا والسكر في الحليب البارد، ونحرّكه على نار متوسطة 10 دقائق.
  add: [cornstarch 40 g, sugar 80 g, milk 750 ml or almond-milk]
  timer: 10
  skill: [thicken]
  cue: يغلّف الملعقة.
- do: نضيف ماء الزهر ونبرّد الخليط ساعة.
  add: [orange-blossom-water 2 tbsp]
  wait: 60
- do: نقص ورق البريك دوائر، ونقلي كل دائرة في زيت حرارته 175 درجة دقيقة واحدة.
  add: [brik-pastry 10, vegetable-oil]
  timer: 1
  skill: [deep-fry]
  cue: تذهّب وتقرمش.
- do: نرصّ الدوائر وبينها الخليط البارد واللوز، ونرش القرفة ونقدمها فورًا.
  add: [almond 120 g optional (محمص مجروش), cinnamon 0.5 tsp]
  skill: [layer]
