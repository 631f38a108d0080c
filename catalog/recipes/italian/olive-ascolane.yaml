title: زيتون محشي مقلي
aliases: [زيتون أسكولانا, Olive all'Ascolana]
about: من مدينة أسكولي، يُقشر زيتونها حلزونًا ثم يُعاد لفه حول اللحم.
course: side
serves: 6
minutes: {prep: 75, cook: 35}
equipment: [مفرمة]
picture: fritters golden oval
steps:
- do: نطهو اللحم والبصل والجزر في زيت الزيتون مع رشة ماء على نار متوسطة 20 دقيقة.
  add: [minced-beef 250 g, onion 0.5 (مفروم), carrot 0.5 (مبشور), olive-oil 1 tbsp]
  timer: 20
  skill: [brown]
  cue: يجف ولا أثر للون الوردي.
- do: نطحنه بعد أن يبرد مع البارميزان والصفار وبشر الليمون وجوزة الطيب والملح.
  add: [parmesan 50 g optional, egg-yolk 1, lemon-zest 1 tsp, nutmeg pinch, salt 0.25 tsp]
  skill: [blend]
- do: نقطع كل زيتونة حلزونًا حول نواتها، ونلف الشريط حول كرة صغيرة من الحشوة.
  add: [green-olive 400 g (كبير قليل الملح)]
  skill: [stuff]
- do: نمررها في الدقيق ثم البيض ثم البقسماط.
  add: [flour 60 g or rice-flour, egg 2, breadcrumb 140 g or gluten-free-breadcrumb]
  skill: [bread-coat]
- do: نقليها في زيت غزير حرارته 175 درجة 3 دقائق.
  add: [vegetable-oil]
  timer: 3
  skill: [deep-fry]
  cue: تصير ذهبية.
