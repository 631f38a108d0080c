title: سلطة الجزر موركوفتشا
aliases: [سلطة الجزر الكورية, Morkovcha]
about: ابتكرها الكوريون المهجّرون إلى آسيا الوسطى حين افتقدوا ملفوف الكيمتشي.
course: salad
serves: 5
minutes: {prep: 15, cook: 6, wait: 180}
picture: salad orange threads
steps:
- do: نبشر الجزر خيوطًا طويلة وندعكه بالملح والسكر والخل.
  add: [carrot 500 g, salt 1 tsp, sugar 2 tsp, vinegar 2.5 tbsp]
  skill: [grate]
- do: نكوّم فوقه الثوم والكزبرة الحب والشطة.
  add: [garlic 4 (مهروس), coriander-seed 2 tsp (مجروشة), chili-powder 0.5 tsp]
- do: نحمّر البصل في الزيت 6 دقائق، ونصفي الزيت ساخنًا فوق البهارات ونستبعد البصل.
  add: [onion 1 (شرائح), vegetable-oil 5 tbsp]
  timer: 6
  skill: [tasha]
  cue: يصير البصل بنيًا.
- do: نقلّبها ونبرّدها 3 ساعات.
  wait: 180
