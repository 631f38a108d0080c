title: روز جربي
aliases: [أرز جربي, روز مفور, Rouz Jerbi]
about: أرز جزيرة جربة، يُخلط نيئًا بالخضرة واللحم ويُطهى كله على البخار.
course: main
serves: 6
minutes: {prep: 30, cook: 75}
equipment: [كسكاس]
picture: rice-bowl red
steps:
- do: نفرم السلق والبقدونس والبصل والثوم، ونقطّع الجزر واللحم والكبدة مكعبات صغيرة جدًا.
  add: [chard 1, parsley 1, onion 1, garlic 5, carrot 2, lamb 350 g, liver 150 g]
  skill: [chop]
- do: نخلطها بالأرز المغسول والبازلاء ومعجون الطماطم والهريسة والزيت والتابل والنعناع والملح.
  add: [parboiled-rice 500 g, green-pea 150 g, tomato-paste 3 tbsp, harissa 1 tbsp, olive-oil 120 ml, tabil 1 tbsp, dried-mint 2 tsp, salt 2.5 tsp]
- do: نضعها في الكسكاس مغطاة فوق ماء يغلي 40 دقيقة.
  timer: 40
  skill: [steam]
  cue: تذبل الخضرة وينتفخ الأرز.
- do: نقلّبها ونرشها بالماء، ونعيدها إلى البخار 35 دقيقة بعد أن نزيد القدر ماء مغليًا.
  add: [water 0.75 cup]
  timer: 35
  cue: يلين الأرز واللحم ناضج من الداخل.
