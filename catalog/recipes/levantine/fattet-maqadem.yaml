title: فتة مقادم
aliases: [فتة كراعين, مقادم باللبن, Fattet Maqadem]
about: فتة شتوية من حي الميدان في دمشق، يُسقى خبزها بمرق المقادم الكثيف.
course: main
serves: 5
minutes: {prep: 30, cook: 230}
equipment: [فرن]
picture: fatteh white
steps:
- do: نفرك الكوارع بالملح والخل ونشطفها، ثم نغليها في الماء 10 دقائق ونرمي ماءها.
  add: [trotters 8 (غنم منظفة), salt, vinegar 0.5 cup, water]
  timer: 10
  skill: [blanch]
  cue: تطفو الرغوة.
- do: نغمرها بماء جديد مع البصل والقرفة والغار والملح، ونطهوها مغطاة على نار هادئة 210 دقائق.
  add: [water 3 l, onion 1, cinnamon-stick 2, bay-leaf 3, salt 2 tsp]
  timer: 210
  skill: [simmer]
  cue: ينفصل عن العظم.
- do: نحمّص مربعات الخبز في فرن مسخَّن إلى 190 درجة 8 دقائق.
  add: [pita 3 or gluten-free-bread 7]
  timer: 8
  skill: [toast]
  cue: تتقرمش.
- do: نخفق الزبادي بالطحينة والثوم وعصير الليمون والملح.
  add: [yogurt 750 g or soy-yogurt, tahini 3 tbsp optional, garlic 4 (مهروس), lemon-juice 3 tbsp, salt 0.5 tsp]
  skill: [whisk]
- do: نسخّن الحمص في ماء السلق ونسقي الخبز منه، ونضع الكوارع بلا عظم والحمص ثم الزبادي، ونختم بالكمون والسمن الساخن.
  add: [cooked-chickpea 240 g, cumin 1 tsp, ghee 3 tbsp or olive-oil]
  skill: [layer]
