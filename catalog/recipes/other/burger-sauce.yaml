title: صوص البرغر
aliases: [صوص البرجر, صلصة البرجر, صوص الهمبرجر, Burger Sauce]
about: الصوص الوردي بقطع المخلل الذي تضعه المطاعم في البرغر.
course: sauce
serves: 6
minutes: {prep: 7, wait: 30}
picture: sauce pink
steps:
- do: نفرم الخيار المخلل فرمًا ناعمًا جدًا ونعصره.
  add: [pickled-cucumber 40 g]
  skill: [chop]
- do: نخلطه بالمايونيز والكاتشب والخردل والخل والبابريكا وبودرة البصل.
  add: [mayonnaise 120 g or vegan-mayonnaise, ketchup 2 tbsp, mustard 2 tsp, vinegar 1 tsp, paprika 0.5 tsp, onion-powder 0.5 tsp]
- do: نغطيه ونضعه في الثلاجة 30 دقيقة قبل الاستعمال، ويبقى فيها 5 أيام.
  wait: 30
