title: معمول بالفستق
aliases: [معمول فستق حلبي, Pistachio Maamoul]
about: معمول بيضاوي يُغطى بالسكر الناعم، وحشوته فستق معطر بماء الورد.
course: sweet
labels: [eid]
serves: 12
minutes: {prep: 70, cook: 15, wait: 480}
equipment: [فرن, قالب معمول]
picture: biscuits cream oval
steps:
- do: نفرك نوعي السميد والمحلب بالزبدة، ونتركه مغطى 8 ساعات.
  group: للعجين
  add: [semolina 350 g, fine-semolina 200 g, mahlab 1 tsp optional, butter 260 g or vegan-butter (ذائبة)]
  wait: 480
  skill: [rub-in]
- do: نضيف الخميرة والسكر مذابين في الحليب الدافئ مع ماء الزهر، ونجمع العجينة برفق.
  add: [yeast 0.5 tsp, sugar 2 tbsp, milk 80 ml or water, orange-blossom-water 2 tbsp]
- do: نجرش الفستق ونخلطه بالقطر وماء الورد.
  group: للحشوة
  add: [pistachio 250 g or walnut or pumpkin-seed, sugar-syrup 5 tbsp, rose-water 1 tbsp]
  skill: [chop]
- do: نجوّف كرات العجين ونحشوها ونغلقها، ثم نكبسها في القالب وننقره.
  skill: [stuff, mould-pastry]
- do: نخبزه في فرن مسخَّن إلى 210 درجات 15 دقيقة.
  timer: 15
  skill: [bake]
  cue: تتورد حافته السفلى فقط.
- do: نرشّه بالسكر البودرة بعد أن يبرد.
  add: [powdered-sugar 60 g]
