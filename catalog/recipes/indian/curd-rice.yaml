title: أرز بالزبادي الهندي
aliases: [كيرد رايس, ثاير سادام, Curd Rice]
about: أرز طري بالزبادي تُختم به الوجبة في جنوب الهند ليطفئ حرارة الفلفل.
course: side
serves: 4
minutes: {prep: 10, cook: 25, wait: 20}
picture: rice-bowl white
steps:
- do: نطهو الأرز المغسول في الماء مع الملح، مغطى على نار هادئة 22 دقيقة.
  add: [short-grain-rice 200 g, water 3 cup, salt 1 tsp]
  timer: 22
  skill: [simmer]
  cue: يصير طريًا جدًا.
- do: نهرسه قليلًا مع الحليب ونفرده 20 دقيقة ليبرد، ثم نخلطه بالزبادي.
  add: [milk 120 ml or coconut-milk, yogurt 400 g or coconut-yogurt]
  wait: 20
  skill: [mash]
- do: نقلي بذور الخردل وعدس الأوراد والزنجبيل والفلفل الأخضر وورق الكاري في الزيت دقيقتين.
  add: [mustard-seed 1 tsp, urad-dal 1 tsp, ginger 10 g (مفروم), green-chili 1, curry-leaf 10, vegetable-oil 1 tbsp]
  timer: 2
  skill: [tasha]
  cue: تفرقع البذور ويشقرّ العدس.
- do: نصب الطشة على الأرز ونزينه بالرمان، ونحفظه في الثلاجة إن لم يؤكل فورًا.
  add: [pomegranate 50 g optional]
