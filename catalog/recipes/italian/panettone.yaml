title: بانيتوني
aliases: [بانتون, خبز الفواكه الإيطالي, Panettone]
about: خبز ميلانو الحلو العالي، يُعلَّق مقلوبًا بعد خبزه كي لا يهبط.
course: sweet
serves: 12
minutes: {prep: 70, cook: 50, wait: 1260}
equipment: [فرن, عجّانة, قالب بانيتوني ورقي, سيخان طويلان]
picture: cake brown
steps:
- do: نخلط الدقيق والماء والخميرة، ونغطي الخليط 12 ساعة.
  group: للبادئ
  add: [bread-flour 120 g, water 80 ml, yeast 0.25 tsp]
  wait: 720
- do: نضيف الدقيق والحليب والخميرة والبيض والصفار، ونعجن ثم ندخل السكر والملح تدريجيًا حتى تمط العجينة.
  group: للعجين
  add: [bread-flour 340 g, milk 80 ml, yeast 2 tsp, egg 2, egg-yolk 3, sugar 120 g, salt 1 tsp]
  skill: [knead]
- do: ندخل الزبدة قطعة قطعة حتى تشفّ العجينة عند مطها، ثم الزبيب والفواكه المسكرة وبشر البرتقال والفانيليا. نخمّرها 3 ساعات.
  add: [butter 140 g (طرية), raisin 120 g, candied-fruit 100 g, orange-zest 1 tbsp, vanilla 2 tsp]
  wait: 180
  skill: [proof]
- do: نكوّرها مشدودة ونضعها في القالب 3 ساعات.
  wait: 180
  skill: [shape-dough]
  cue: تقترب من حافة القالب.
- do: نشق وجهها شقين متقاطعين، ونخبزها على الرف السفلي في فرن مسخّن مسبقًا على 170 درجة 50 دقيقة.
  timer: 50
  skill: [bake]
  cue: تبلغ حرارة قلبها 92 درجة.
- do: نغرز السيخين في قاعدتها ونعلقها مقلوبة 3 ساعات.
  wait: 180
