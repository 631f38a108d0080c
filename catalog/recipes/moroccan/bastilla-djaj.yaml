title: بسطيلة الدجاج واللوز
aliases: [بسطيلة مغربية, باستيلا, Chicken Bastilla]
about: فطيرة الأعراس الفاسية، ثلاث طبقات من الدجاج والبيض واللوز تحت ورقة مرشوشة بالسكر والقرفة.
course: main
labels: [classic, guests]
serves: 8
minutes: {prep: 75, cook: 125, wait: 30}
equipment: [فرن, صينية مستديرة]
picture: pie golden
steps:
- do: نطهو الدجاج مع البصل والبقدونس والزيت والبهارات والملح والماء في قدر مغطاة على نار هادئة 60 دقيقة.
  group: للحشوة
  add: [chicken-pieces 1.5 kg, onion 800 g (مفروم), parsley 1 (مفروم), vegetable-oil 4 tbsp, ground-ginger 2 tsp, ras-el-hanout 2 tsp, saffron pinch, salt 2 tsp, water 200 ml]
  timer: 60
  skill: [braise]
  cue: ينفصل الدجاج عن العظم.
- do: نرفع الدجاج وننزع جلده وعظمه ونفتته، ونطهو البصل مكشوفًا على نار متوسطة 20 دقيقة مع التحريك.
  timer: 20
  skill: [reduce]
  cue: لا يبقى إلا البصل وزيته.
- do: نضيف البيض إلى البصل ونحرّكه على نار هادئة 10 دقائق.
  add: [egg 7 (مخفوق)]
  timer: 10
  skill: [scramble]
  cue: يتماسك ويجف.
- do: نجرش اللوز مع السكر وماء الزهر، ونترك الحشوات تبرد 30 دقيقة.
  add: [almond 300 g (مقشر ومحمص), sugar 70 g, orange-blossom-water 1 tbsp]
  wait: 30
- do: نفرش الصينية بثلثي ورق البريك متراكبًا متدليًا من الحافة، وندهن كل ورقة بالزبدة.
  group: للتغليف
  add: [brik-pastry 12 or filo, butter 100 g or vegetable-oil 80 ml (ذائبة)]
  skill: [filo]
- do: نضع البيض ثم الدجاج ثم اللوز، ونطوي الأطراف ونغطي بباقي الورق وندسّه تحت الفطيرة.
  skill: [seal-pastry, layer]
- do: نخبزها في فرن مسخَّن إلى 180 درجة 35 دقيقة، ثم نزينها بالسكر البودرة وخطوط القرفة.
  add: [powdered-sugar 3 tbsp, cinnamon 2 tsp]
  timer: 35
  skill: [bake]
  cue: تصير ذهبية مقرمشة.
