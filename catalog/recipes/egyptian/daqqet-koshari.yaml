title: دقة الكشري
aliases: [دقة الخل والثوم, Koshari Daqqa]
about: ماء الخل والثوم والكمون الذي يوضع في زجاجة على كل طاولة كشري.
course: sauce
serves: 8
minutes: {prep: 8, cook: 4}
picture: sauce cream
steps:
- do: ندق الثوم والفلفل الحار مع الملح.
  add: [garlic 8, green-chili 1, salt 1 tsp]
  skill: [pound]
- do: نقلّبهما في الزيت مع الكمون والكزبرة دقيقة واحدة.
  add: [vegetable-oil 1 tbsp, cumin 2 tsp, coriander 2 tsp]
  timer: 1
  cue: تفوح الرائحة دون أن يتلون الثوم.
- do: نضيف الخل والماء ونغليها 3 دقائق، ثم نطفئ النار ونضيف عصير الليمون.
  add: [vinegar 5 tbsp, water 1.25 cup, lemon-juice 3 tbsp]
  timer: 3
  cue: تهدأ حدة الخل.
