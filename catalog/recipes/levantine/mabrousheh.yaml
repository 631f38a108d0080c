title: مبروشة
aliases: [مبشورة بالمربى, مبروشة المشمش, Mabrousheh]
about: صينية بيتية بمربى المشمش، يُبرش العجين على وجهها فسُمّيت به.
course: sweet
serves: 12
minutes: {prep: 25, cook: 35, wait: 90}
equipment: [فرن, صينية 33×23 سم, مبشرة]
picture: tart golden square
steps:
- do: نخلط الزبدة الطرية بالسكر والبيض والفانيليا.
  add: [butter 200 g or vegan-butter, sugar 140 g, egg 2, vanilla 1 tsp]
  skill: [whisk]
- do: نضيف الدقيق والبيكنج باودر ونجمع العجينة، ونجمّد ثلثها 45 دقيقة.
  add: [flour 450 g, baking-powder 2 tsp]
  wait: 45
- do: نكبس الباقي في الصينية ونمدّ المربى، ثم نبشر الثلث المجمد فوقه.
  add: [apricot-jam 380 g]
  skill: [grate, layer]
- do: نخبزها في فرن مسخَّن إلى 180 درجة 35 دقيقة.
  timer: 35
  skill: [bake]
  cue: يصير الوجه ذهبيًا.
- do: نتركها 45 دقيقة قبل التقطيع.
  wait: 45
