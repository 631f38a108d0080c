title: كادي باكورا
aliases: [كاري الزبادي الهندي, كرهي بكورة, Kadhi Pakora]
about: مرق زبادي حامض يثخّنه دقيق الحمص، تسبح فيه لقم البصل المقلية.
course: main
serves: 4
minutes: {prep: 25, cook: 55}
picture: curry yellow ball
steps:
- do: نخفق الزبادي ودقيق الحمص والكركم والملح والماء حتى تختفي الكتل.
  group: للمرق
  add: [yogurt 400 g (حامض), chickpea-flour 60 g, turmeric 0.75 tsp, salt 1.25 tsp, water 1 l]
  skill: [whisk]
- do: نحرّكه على نار متوسطة حتى يغلي، ثم نتركه دون غطاء على نار هادئة 35 دقيقة ونحرّكه أحيانًا.
  timer: 35
  skill: [cook-yogurt]
  cue: يثخن ويزول طعم الدقيق النيء.
- do: نخلط دقيق الحمص والبصل والنانخة والملح بالماء، ونقلي منه لقمًا في زيت غزير على 175 درجة 5 دقائق لكل دفعة.
  group: للباكورا
  add: [chickpea-flour 120 g, onion 1 (شرائح), ajwain 0.5 tsp, salt 0.5 tsp, water 80 ml, vegetable-oil (للقلي)]
  timer: 5
  skill: [deep-fry]
  cue: تصير ذهبية ناضجة القلب.
- do: نضع اللقم في المرق ونطهو 5 دقائق.
  timer: 5
  cue: تلين وتنتفخ.
- do: نقلي الكمون والحلبة والفلفل المجفف في السمن دقيقة ونصبها على الوجه.
  group: للطشة
  add: [cumin-seed 1 tsp, fenugreek-seed 0.25 tsp, dried-chili 2, ghee 2 tbsp or vegetable-oil]
  timer: 1
  skill: [tasha]
  cue: يطقطق الكمون.
