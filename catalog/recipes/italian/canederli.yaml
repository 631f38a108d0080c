title: كانيديرلي كرات الخبز بالمرق
aliases: [كرات الخبز بالجبن, Canederli]
about: يستعمل بها أهل ترينتينو وجنوب تيرول خبزهم اليابس.
course: soup
serves: 4
minutes: {prep: 20, cook: 25, wait: 30}
picture: soup golden ball
steps:
- do: نشوّح البصل في الزبدة على نار متوسطة 6 دقائق.
  add: [onion 1 (مفروم), butter 30 g or olive-oil]
  timer: 6
  skill: [saute]
  cue: يصير شفافًا.
- do: نخلطه بالخبز والحليب والبيض والإمنتال والثوم المعمر، ونترك الخليط 30 دقيقة.
  add: [country-bread 250 g (يابس مكعبات صغيرة), milk 200 ml, egg 2, emmental 120 g (مبشور), chive 3 tbsp]
  wait: 30
  skill: [soak]
- do: نضيف الدقيق ونكبس الخليط بيدين مبللتين كرات قطرها 5 سم.
  add: [flour 40 g]
  skill: [shape-balls]
- do: نطهوها في المرق مع الملح على نار هادئة 15 دقيقة ونقدمها فيه.
  add: [meat-stock 1.5 l or vegetable-stock, salt 1.25 tsp]
  timer: 15
  skill: [simmer]
  cue: تطفو وتتماسك حتى قلبها.
