title: كعب الغزال
aliases: [كعب غزال مغربي, Gazelle Horns]
about: سيدة الحلويات الفاسية، هلال من عقدة اللوز في غلاف رقيق يكاد يشفّ.
course: sweet
labels: [classic, eid, guests]
serves: 12
minutes: {prep: 100, cook: 13, wait: 210}
equipment: [فرن, محضرة طعام]
picture: biscuits cream crescent
steps:
- do: نطحن اللوز مع السكر والمستكة حتى يتعجن، ونعجنه بالزبدة وماء الزهر والقرفة، ونشكّله أصابع مدببة الطرفين.
  group: للعقدة
  add: [almond 500 g (مقشر), sugar 230 g, mastic pinch, butter 40 g or coconut-oil, orange-blossom-water 3 tbsp, cinnamon 0.25 tsp]
  skill: [blend]
- do: نعجن الدقيق والملح والزبدة وماء الزهر والماء حتى يصير العجين شديد المرونة، ونريحه 30 دقيقة.
  group: للغلاف
  add: [flour 250 g, salt pinch, butter 40 g or vegetable-oil, orange-blossom-water 2 tbsp, water 95 ml]
  wait: 30
  skill: [knead]
- do: نفرد قطعة منه ثم نمطّها باليد حتى تشفّ، ونطويها على إصبع من العقدة.
  skill: [roll-dough, stretch-dough]
- do: نقرص الإصبع إلى أعلى ونقوّسه هلالًا، ثم نقص الزائد ونحكم الحافة.
  skill: [seal-pastry]
- do: نترك الأهلة مكشوفة 3 ساعات، ثم نخز كل واحد بإبرة.
  wait: 180
- do: نخبزها في فرن مسخَّن إلى 180 درجة 13 دقيقة.
  timer: 13
  skill: [bake]
  cue: يذهّب أسفلها ويبقى وجهها شاحبًا.
