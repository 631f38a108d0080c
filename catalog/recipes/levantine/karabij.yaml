title: كرابيج حلب
aliases: [كرابيج بالناطف, Karabij]
about: أصابع سميد بالفستق تُغمس في الناطف، ويُصنع هنا من بياض البيض بدل عرق الحلاوة.
course: sweet
labels: [eid]
serves: 12
minutes: {prep: 70, cook: 28, wait: 240}
equipment: [فرن, ميزان حرارة, خفاقة]
picture: biscuits golden finger
steps:
- do: نفرك السميد والسكر بالسمن ونتركه 4 ساعات، ثم نجمعه بالماء والخميرة.
  group: للعجين
  add: [fine-semolina 450 g, sugar 2 tbsp, ghee 200 g or vegan-butter, water 110 ml, yeast 0.5 tsp]
  wait: 240
  skill: [rub-in]
- do: نخلط الفستق بالسكر وماء الزهر، ونحشو به قطع العجين ونشكّلها أصابع.
  group: للحشوة
  add: [pistachio 200 g or pumpkin-seed (مجروش), sugar 50 g, orange-blossom-water 1 tbsp]
  skill: [stuff]
- do: نخبزها في فرن مسخَّن إلى 200 درجة 18 دقيقة.
  timer: 18
  skill: [bake]
  cue: تصير ذهبية.
- do: نغلي السكر والماء وعصير الليمون نحو 10 دقائق.
  group: للناطف
  add: [sugar 250 g, water 90 ml, lemon-juice 1 tsp]
  timer: 10
  skill: [sugar-stages]
  cue: يبلغ القطر 118 درجة.
- do: نخفق بياض البيض حتى يتماسك، ونصبّ القطر المغلي خيطًا ونتابع الخفق حتى يبرد ويلمع.
  add: [egg-white 2 or aquafaba 80 ml]
  skill: [cooked-meringue]
  cue: يصير أبيض لامعًا يثبت على المضرب.
- do: نقدّم الأصابع مع الناطف ونرشّه بالقرفة.
  add: [cinnamon 0.5 tsp]
