title: سلطة الخيار الصينية
aliases: [خيار مدقوق, باي هوانغ غوا, Smashed Cucumber Salad]
about: يُدق الخيار بدل تقطيعه لتمسك شقوقه بالتتبيلة.
course: salad
serves: 4
minutes: {prep: 10, wait: 15}
picture: salad green
steps:
- do: ندق الخيار بعرض السكين حتى يتشقق ونقطعه لقمًا.
  add: [cucumber 500 g]
  skill: [pound]
- do: نرشه بالملح ونتركه 15 دقيقة ثم نصفيه.
  add: [salt 0.5 tsp]
  wait: 15
- do: نقلّبه بالثوم والخل وصلصة الصويا والسكر وزيت السمسم والفلفل المجروش.
  add: [garlic 3 (مفروم), rice-vinegar 2 tbsp, soy-sauce 1 tbsp or coconut-aminos, sugar 2 tsp, sesame-oil 2 tsp or vegetable-oil, chili-flakes 0.5 tsp]
  skill: [dress]
