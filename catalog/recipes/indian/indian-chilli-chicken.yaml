title: تشيلي تشكن
aliases: [دجاج تشيلي, دجاج بالفلفل الحار الهندي, Chilli Chicken]
about: من المطبخ الذي ابتكره صينيو كلكتا، يجمع صلصة الصويا والفلفل الأخضر الحار.
course: main
serves: 4
minutes: {prep: 20, cook: 20}
picture: saute brown
steps:
- do: نخلط الدجاج بالبيض والنشا والفلفل الأسود والملح.
  add: [chicken-thigh 600 g (مكعبات بلا عظم), egg 1 or water 3 tbsp, cornstarch 6 tbsp, black-pepper 0.5 tsp, salt 0.5 tsp]
- do: نقليه في زيت غزير على 175 درجة 5 دقائق لكل دفعة.
  add: [vegetable-oil (للقلي)]
  timer: 5
  skill: [deep-fry]
  cue: يقرمش ولا أثر للون الوردي في داخله.
- do: نقلّب الثوم والفلفل الأخضر والبصل والفلفل الرومي في قليل من الزيت على أعلى نار 3 دقائق.
  group: للصلصة
  add: [garlic 6 (مفروم), green-chili 4 (مشقوق), onion 1 (مربعات), green-bell-pepper 1 (مربعات)]
  timer: 3
  skill: [stir-fry]
  cue: تلمع الخضار وتبقى مقرمشة.
- do: نضيف صلصة الصويا والخل والكاتشب والنشا المذاب في الماء، ثم الدجاج، ونقلّب دقيقتين.
  add: [soy-sauce 2.5 tbsp or coconut-aminos, vinegar 1 tbsp, ketchup 2 tbsp, cornstarch 1 tsp, water 0.5 cup]
  timer: 2
  skill: [thicken]
  cue: تغلّف الصلصة القطع.
