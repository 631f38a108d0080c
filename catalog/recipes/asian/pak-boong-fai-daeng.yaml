title: سبانخ الماء التايلندية بالثوم
aliases: [مورنينغ غلوري, كانكونغ, Stir-fried Morning Glory]
about: تُرمى مكوناتها كلها دفعة واحدة في مقلاة حامية، وتبقى سيقانها الجوفاء مقرمشة.
course: side
serves: 3
minutes: {prep: 10, cook: 3}
picture: vegetables green
steps:
- do: نغسل سبانخ الماء ونقطعها بطول الإصبع.
  add: [water-spinach 350 g]
- do: نضع فوقها الثوم والفلفل الحار وصلصة المحار وصلصة الصويا والسكر.
  add: [garlic 5 (مدقوق), birds-eye-chili 2, oyster-sauce 1 tbsp or coconut-aminos, soy-sauce 2 tsp or coconut-aminos, sugar 1 tsp]
- do: نقلبها كلها في الزيت الحامي ونحرّك دقيقتين.
  add: [vegetable-oil 2 tbsp]
  timer: 2
  skill: [stir-fry]
  cue: يذبل الورق.
