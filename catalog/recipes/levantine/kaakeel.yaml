title: كعاكيل
aliases: [چعاچيل, جعاجيل, Chaacheel]
about: كرات عجين بالأعشاب من شمال الأردن تُطبخ في اللبن، والسبانخ فيها بديل ورق الجعدة البري.
course: main
serves: 5
minutes: {prep: 35, cook: 45}
picture: dumplings green ball
steps:
- do: نذبّل البصل والسبانخ في زيت الزيتون 8 دقائق ونتركهما يبردان.
  add: [onion 1 (مفروم), spinach 300 g (مفرومة), olive-oil 3 tbsp]
  timer: 8
  skill: [saute]
  cue: يجف الماء.
- do: نخلطهما بالدقيق والبيض والكركم والملح، ونكوّر العجينة بيد مبللة.
  add: [whole-wheat-flour 260 g, egg 3, turmeric 0.5 tsp, salt 1 tsp]
  skill: [shape-balls]
- do: نسلق الكرات في ماء مغلي 10 دقائق.
  add: [water]
  timer: 10
  skill: [boil]
  cue: تطفو وتتماسك.
- do: نخفق الزبادي بالماء والنشا والملح، ونحرّكه على النار 12 دقيقة.
  add: [yogurt 1 kg, water 1.5 cup, cornstarch 2 tbsp, salt 1 tsp]
  timer: 12
  skill: [cook-yogurt]
  cue: يغلي.
- do: نضيف الكرات ونطهوها 10 دقائق.
  timer: 10
  skill: [simmer]
  cue: تنضج حتى قلبها.
- do: نحمّر الثوم في السمن دقيقة ونسكبه فوقها.
  add: [garlic 4 (مهروس), ghee 2 tbsp or olive-oil]
  timer: 1
  skill: [tasha]
  cue: يصير ذهبيًا.
