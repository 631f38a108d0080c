title: دجاج صيني بالبرتقال
aliases: [اورنج تشيكن, دجاج بصوص البرتقال, Orange Chicken]
about: وصفة المطاعم الصينية في أمريكا، وعطرها من بشر القشر أكثر من العصير.
course: main
serves: 4
minutes: {prep: 20, cook: 20}
picture: saute orange
steps:
- do: نخفق البيض والنشا والدقيق والماء والملح، ونغمس الدجاج في الخليط.
  add: [egg 1 or water 3 tbsp, cornstarch 70 g, flour 50 g or rice-flour, water 80 ml, salt 0.5 tsp, chicken-thigh 600 g (مكعبات بلا عظم)]
  skill: [mix-batter]
- do: نقلي القطع متفرقة في الزيت على 175 درجة 6 دقائق لكل دفعة.
  add: [vegetable-oil (للقلي)]
  timer: 6
  skill: [deep-fry]
  cue: القشرة صلبة والدجاج ناضج من الداخل.
- do: نذيب النشا في عصير البرتقال، ونغليه مع بشر البرتقال والسكر والخل وصلصة الصويا والثوم والزنجبيل 4 دقائق.
  group: للصلصة
  add: [cornstarch 1 tbsp, orange-juice 200 ml, orange-zest 2 tsp, sugar 4 tbsp, rice-vinegar 2 tbsp, soy-sauce 2 tbsp or coconut-aminos, garlic 2 (مهروس), ginger 10 g (مبشور)]
  timer: 4
  skill: [thicken]
  cue: تصير لزجة شفافة.
- do: نقلّب الدجاج في الصلصة ونرشه بالسمسم ونقدمه فورًا.
  add: [sesame 2 tsp optional]
