title: البشكيطو
aliases: [حلوة الماكينة, حلوة الدوزة, Bechkito]
about: بسكويت مخطط كان يُخرج من مفرمة اللحم اليدوية، واسمه من الإسبانية.
course: sweet
serves: 12
minutes: {prep: 30, cook: 15}
equipment: [فرن, مكبس بسكويت]
picture: biscuits golden finger
steps:
- do: نخلط الزبدة والزيت والسكر والبيض وبشر الليمون.
  add: [butter 125 g or vegan-butter (لينة), vegetable-oil 80 ml, sugar 140 g, egg 2, lemon-zest 2 tsp]
  skill: [whisk]
- do: نضيف النشا والدقيق والبيكنج باودر حتى تتكون عجينة لينة لا تلتصق.
  add: [cornstarch 100 g, flour 380 g, baking-powder 2 tsp]
- do: نخرجها من المكبس شرائط مخططة، ونقطعها بطول الإصبع في صينية.
- do: نخبزها في فرن مسخَّن إلى 180 درجة 15 دقيقة.
  timer: 15
  skill: [bake]
  cue: تذهّب خطوطها.
