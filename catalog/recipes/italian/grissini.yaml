title: غريسيني
aliases: [أصابع الخبز الإيطالية, جريسيني, Grissini]
about: عيدان خبز من تورينو تُمط باليد وتُخبز حتى تجف.
course: bread
serves: 8
minutes: {prep: 30, cook: 20, wait: 60}
equipment: [فرن]
picture: biscuits golden finger
steps:
- do: نعجن الدقيق والماء والخميرة والسكر والملح وزيت الزيتون حتى تنعم العجينة.
  add: [flour 400 g, water 220 ml, yeast 1.5 tsp, sugar 1 tsp, salt 1.25 tsp, olive-oil 3 tbsp]
  skill: [knead]
- do: نبسطها مستطيلًا عرضه 10 سم ونرشها بالسميد، ونغطيها ساعة.
  add: [fine-semolina 30 g]
  wait: 60
  skill: [proof]
- do: نقطعها شرائط بعرض الإصبع، ونشد كل شريط من طرفيه بطول الصينية.
  skill: [shape-dough]
- do: نخبزها في فرن مسخّن مسبقًا على 200 درجة 18 دقيقة.
  timer: 18
  skill: [bake]
  cue: تصير ذهبية وتنكسر بسهولة.
