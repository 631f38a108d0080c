title: معمول بالتمر
aliases: [معمول بالعجوة, معمول تمر, Date Maamoul]
about: كعك العيدين في الشام، ويدل قالبه المسطح المستدير على حشوة التمر.
course: sweet
labels: [classic, eid]
serves: 12
minutes: {prep: 70, cook: 18, wait: 480}
equipment: [فرن, قالب معمول]
picture: biscuits golden disc
steps:
- do: نفرك السميد والدقيق والمحلب بالسمن، ونغطي الخليط ونتركه 8 ساعات.
  group: للعجين
  add: [fine-semolina 500 g, flour 100 g, mahlab 1 tsp optional, ghee 250 g or vegan-butter]
  wait: 480
  skill: [rub-in]
- do: نذيب الخميرة والسكر في الماء الدافئ، ونضيفه مع ماء الزهر ونجمع العجينة برفق دون عجن.
  add: [yeast 0.5 tsp, sugar 2 tbsp, water 80 ml, orange-blossom-water 3 tbsp]
- do: ندعك معجون التمر بالزيت والقرفة ونكوّره كرات صغيرة.
  group: للحشوة
  add: [date-paste 450 g, vegetable-oil 2 tbsp, cinnamon 1 tsp]
  skill: [shape-balls]
- do: نجوّف قطعة عجين بحجم الجوزة ونحشوها ونغلقها، ثم نكبسها في القالب وننقره لتسقط منقوشة.
  skill: [stuff, mould-pastry]
- do: نخبزه في فرن مسخَّن إلى 200 درجة 18 دقيقة، ولا نحرّكه حتى يبرد.
  timer: 18
  skill: [bake]
  cue: يتورد أسفله ويبقى وجهه فاتحًا.
