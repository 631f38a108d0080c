title: بسيمة
aliases: [بسيمة بجوز الهند, Basima]
about: قريبة البسبوسة التي يغلب فيها جوز الهند على السميد، فتأتي فاتحة ندية.
course: sweet
serves: 10
minutes: {prep: 12, cook: 38, wait: 60}
equipment: [فرن, صينية]
picture: tray-sweet cream square
steps:
- do: نغلي السكر والماء وعصير الليمون 8 دقائق.
  group: للقطر
  add: [sugar 250 g, water 180 ml, lemon-juice 1 tsp]
  timer: 8
  skill: [syrup]
  cue: يثخن قليلًا.
- do: نخلط جوز الهند والسميد والدقيق والسكر والبيكنج باودر، ثم نضيف السمن المذاب والحليب والفانيليا.
  group: للبسيمة
  add: [desiccated-coconut 180 g, semolina 120 g, flour 120 g, sugar 160 g, baking-powder 2 tsp, ghee 130 g or coconut-oil, milk 240 ml or coconut-milk, vanilla 1 tsp]
  skill: [mix-batter]
- do: نفردها في الصينية ونخبزها في فرن مسخّن مسبقًا على 180 درجة 30 دقيقة.
  timer: 30
  skill: [bake]
  cue: تصير ذهبية فاتحة.
- do: نسقيها بالقطر ونتركها ساعة.
  wait: 60
