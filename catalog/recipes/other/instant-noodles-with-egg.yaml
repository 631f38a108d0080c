title: إندومي بالبيض
aliases: [نودلز بالبيض, اندومي بالبيض والجبن, اندومي مقلي بالبيض, Instant Noodles with Egg]
about: عشاء سريع من نودلز الأكياس، تُقلَّب مع البيض والطماطم.
course: main
serves: 2
minutes: {prep: 5, cook: 10}
picture: noodles yellow
steps:
- do: نغلي الماء ونسلق النودلز دقيقتين ثم نصفيها، ونتبع وقت العبوة إن كانت نودلز الأرز. لا نستعمل الأكياس الصغيرة المرفقة بها.
  add: [instant-noodle 2 or rice-noodle 150 g, water]
  timer: 2
  skill: [boil]
  cue: تنفصل الخيوط.
- do: نذبّل البصل والطماطم في الزيت على نار متوسطة 4 دقائق.
  add: [onion 0.5 (مفروم), tomato 1 (مكعبات صغيرة), vegetable-oil 1 tbsp]
  timer: 4
  skill: [saute]
  cue: يجف ماء الطماطم.
- do: نضيف البيض والكمون والفلفل الأسود، ونحرّك دقيقتين.
  add: [egg 3, cumin 0.25 tsp, black-pepper pinch]
  timer: 2
  skill: [scramble]
  cue: يتماسك البيض ولا يبقى منه سائل.
- do: نضيف النودلز وصلصة الصويا ونقلّب دقيقة، ثم ننثر الشيدر.
  add: [soy-sauce 1 tbsp or coconut-aminos, cheddar 30 g optional (مبشور)]
  timer: 1
  cue: يسخن كل ما في المقلاة.
