title: معمول بالجوز
aliases: [معمول جوز, Walnut Maamoul]
about: يُعرف بين معمول العيد بقبته العالية، وحشوته جوز وقرفة وماء زهر.
course: sweet
labels: [eid]
serves: 12
minutes: {prep: 70, cook: 16, wait: 480}
equipment: [فرن, قالب معمول]
picture: biscuits cream dome
steps:
- do: نفرك السميد والدقيق والمستكة المدقوقة بالسمن، ونتركه مغطى 8 ساعات.
  group: للعجين
  add: [fine-semolina 500 g, flour 60 g, mastic pinch, ghee 240 g or vegan-butter]
  wait: 480
  skill: [rub-in]
- do: نذيب الخميرة في الماء الدافئ، ونضيفه مع ماء الورد ونجمع العجينة برفق.
  add: [yeast 0.5 tsp, water 90 ml, rose-water 2 tbsp]
- do: نفرم الجوز ونخلطه بالسكر والقرفة وماء الزهر.
  group: للحشوة
  add: [walnut 250 g or sunflower-seed, sugar 70 g, cinnamon 1.5 tsp, orange-blossom-water 2 tbsp]
  skill: [chop]
- do: نجوّف كرات العجين ونحشوها ونغلقها، ونكبسها في القالب العميق وننقره.
  skill: [stuff, mould-pastry]
- do: نخبزه في فرن مسخَّن إلى 210 درجات 16 دقيقة، ونرشّه بالسكر البودرة بعد أن يبرد.
  add: [powdered-sugar 60 g]
  timer: 16
  skill: [bake]
  cue: تتورد قاعدته وتبقى قبته فاتحة.
