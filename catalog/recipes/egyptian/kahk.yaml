title: كحك العيد
aliases: [كحك, كعك العيد المصري, كحك بالعجمية, Kahk]
about: كحك عيد الفطر الناعم، يُحشى بالعجمية ويُنقش بالمنقاش ليمسك السكر.
course: sweet
labels: [classic, eid]
serves: 12
minutes: {prep: 75, cook: 30, wait: 120}
equipment: [فرن, منقاش أو قالب]
picture: biscuits white dome
steps:
- do: نقلّب الدقيق في السمن على نار هادئة حتى يصفرّ، ونضيف السمسم والعسل ونقلّب دقيقتين، ثم نبرّده ونكوّره صغيرًا.
  group: للعجمية
  add: [flour 2 tbsp, ghee 2 tbsp or vegan-butter, sesame 1 tbsp optional, honey 120 g]
  timer: 2
  cue: يتماسك الخليط ويبقى لينًا.
- do: نخلط الدقيق وبهارات الكعك والسمسم والملح، ونصب السمن الساخن ونقلّب بملعقة، ثم نبسّه باليد حين يفتر.
  group: للعجين
  add: [flour 500 g, kaak-spice 2 tsp or cinnamon 1 tsp, sesame 2 tbsp optional (محمص), salt 0.25 tsp, ghee 260 g]
  skill: [rub-in]
- do: نذيب الخميرة والسكر في الحليب الدافئ ونجمع به العجين، ونريحه ساعة.
  add: [yeast 1 tsp, sugar 1 tbsp, milk 120 ml]
  wait: 60
- do: نكوّره ونحشو كل كرة بالعجمية ونغلقها جيدًا، ثم ننقشها بالمنقاش أو القالب.
  skill: [stuff, mould-pastry]
- do: نخبزه في فرن مسخّن مسبقًا على 180 درجة 22 دقيقة.
  timer: 22
  skill: [bake]
  cue: يصير أسفله ذهبيًا ووجهه فاتحًا.
- do: نتركه ساعة حتى يبرد تمامًا، ثم نغمره بالسكر البودرة.
  add: [powdered-sugar 100 g]
  wait: 60
