title: يبرق
aliases: [ورق عنب باللحم, ورق دوالي, ورق عريش, Yabrak, Warak Enab]
about: ورق عنب يُلف رفيعًا بالأرز واللحم، ويُطهى ساعات فوق الريش مع الثوم والليمون.
course: main
labels: [classic, guests]
serves: 6
minutes: {prep: 90, cook: 185, wait: 15}
picture: rolls green finger
steps:
- do: نسلق ورق العنب في ماء مغلي 3 دقائق، ثم نصفيه ونقص أعناقه.
  add: [vine-leaf 500 g, water]
  timer: 3
  skill: [blanch]
  cue: يلين ويصير زيتي اللون.
- do: نخلط الأرز المغسول باللحم والسمن والبهارات والملح.
  add: [short-grain-rice 300 g, minced-lamb 350 g, ghee 2 tbsp or olive-oil, seven-spice 2 tsp, salt 1.5 tsp]
- do: نضع خطًا رفيعًا من الحشوة على الوجه الخشن لكل ورقة، ونطوي الجانبين ونلفها دون شد.
  skill: [roll-leaves]
- do: نرصّ الريش في قاع القدر، ثم اللفائف متلاصقة وبينها الثوم، ونثقّلها بصحن.
  add: [lamb-chop 600 g, garlic 15]
  skill: [layer]
- do: نضيف الماء والملح، وبعد الغليان نطهوها مغطاة على نار هادئة جدًا 150 دقيقة.
  add: [water 1 l, salt 1 tsp]
  timer: 150
  skill: [simmer]
  cue: يطرى الورق وتنضج الحشوة ولا أثر للون الوردي.
- do: نضيف عصير الليمون ونتابع الطهي 30 دقيقة.
  add: [lemon-juice 120 ml]
  timer: 30
  cue: يبقى قليل من السائل في القاع.
- do: نريح القدر 15 دقيقة، ثم نصفي سائله ونقلبه في صينية.
  wait: 15
  skill: [flip-pot]
