title: قطبان الدجاج بالشرمولة
aliases: [بروشيت الدجاج, Moroccan Chicken Brochettes]
about: أسياخ صفراء بالكركم والزنجبيل والليمون المخلل، تملأ محلات الشواء في المدن المغربية.
course: main
serves: 4
minutes: {prep: 20, cook: 12, wait: 120}
equipment: [شواية, أسياخ]
picture: skewers yellow
steps:
- do: نخلط الثوم والبقدونس والليمون المخلل وزيت الزيتون والبهارات والملح.
  add: [garlic 3 (مهروس), parsley 0.5 (مفروم), preserved-lemon 0.5 (مفروم), olive-oil 3 tbsp, turmeric 1 tsp, ground-ginger 1 tsp, cumin 0.5 tsp, salt 0.75 tsp]
- do: نقلّب الدجاج في التتبيلة ونتركه في الثلاجة ساعتين.
  add: [chicken-breast 700 g (مكعبات)]
  wait: 120
  skill: [marinate]
- do: نشكّه في الأسياخ، ونشويه على نار متوسطة 12 دقيقة مع التقليب.
  timer: 12
  skill: [skewer, grill]
  cue: يتحمر ولا أثر للون الوردي داخله.
