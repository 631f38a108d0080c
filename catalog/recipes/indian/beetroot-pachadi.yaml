title: باتشادي الشمندر
aliases: [سلطة الشمندر بالزبادي الهندية, Beetroot Pachadi]
about: شمندر بالزبادي وجوز الهند، هو البقعة الوردية على ورقة الموز في ولائم كيرلا.
course: salad
serves: 4
minutes: {prep: 15, cook: 15}
equipment: [خلاط]
picture: dip pink
steps:
- do: نطهو الشمندر مع الملح والماء مغطى 10 دقائق.
  add: [beet 300 g (مبشور), salt 0.75 tsp, water 0.5 cup]
  timer: 10
  skill: [simmer]
  cue: يلين.
- do: نطحن جوز الهند والفلفل الأخضر والكمون مع الماء، ونطهوه مع الشمندر 3 دقائق.
  add: [coconut 60 g (مبشور), green-chili 1, cumin-seed 0.5 tsp, water 4 tbsp]
  timer: 3
  skill: [blend]
  cue: يجف السائل.
- do: نتركه يفتر ونخلطه بالزبادي.
  add: [yogurt 250 g or coconut-yogurt]
- do: نقلي بذور الخردل وورق الكاري في زيت جوز الهند دقيقة ونصبها عليه.
  add: [mustard-seed 1 tsp, curry-leaf 8, coconut-oil 1 tbsp]
  timer: 1
  skill: [tasha]
  cue: تفرقع البذور.
