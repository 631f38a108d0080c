title: فتة شاورما
aliases: [فتة شاورما دجاج, فتة الشاورما السورية, فتة شاورما فراخ, Shawarma Fatteh]
about: أرز أصفر وخبز مقرمش وشاورما دجاج بصلصة الثوم، من أطباق المطاعم السورية في مصر.
course: main
serves: 4
minutes: {prep: 20, cook: 40, wait: 60}
picture: fatteh yellow
steps:
- do: نتبّل الدجاج ببهارات الشاورما والخل والملح، ونتركه في الثلاجة ساعة.
  add: [chicken-thigh 600 g (مسحب ومقطع شرائح), shawarma-spice 1 tbsp, vinegar 2 tbsp, salt 0.75 tsp]
  wait: 60
  skill: [marinate]
- do: نقلّب الأرز بالزيت والكركم، ونضيف الماء والملح، وحين يغلي نغطيه ونطهوه على أهدأ نار 17 دقيقة.
  add: [basmati-rice 300 g (مغسول), vegetable-oil 1 tbsp, turmeric 0.5 tsp, water 520 ml, salt 0.75 tsp]
  timer: 17
  skill: [absorb-rice]
  cue: ينضج ويجف ماؤه.
- do: نحمّص الخبز في الزيت في مقلاة واسعة على نار متوسطة 6 دقائق ونرفعه.
  add: [pita 2 or gluten-free-bread 4 (مربعات), vegetable-oil 2 tbsp]
  timer: 6
  skill: [toast]
  cue: يصير ذهبيًا مقرمشًا.
- do: نحمّر الدجاج في الزيت على نار عالية 10 دقائق، ونضيف الفلفل الرومي في منتصفها.
  add: [vegetable-oil 1 tbsp, bell-pepper 1 (شرائح)]
  timer: 10
  skill: [brown]
  cue: تتحمر أطرافه ويبلغ 74 درجة.
- do: نخفق الزبادي مع المايونيز والثوم وعصير الليمون.
  add: [yogurt 250 g or soy-yogurt, mayonnaise 3 tbsp or vegan-mayonnaise, garlic 2 (مهروس), lemon-juice 1 tbsp]
  skill: [whisk]
- do: عند التقديم نفرش الخبز ثم الأرز ثم الدجاج، ونصب الصلصة.
  skill: [layer]
