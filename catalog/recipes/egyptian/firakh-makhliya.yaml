title: فراخ مخلية مشوية
aliases: [فرخة مخلية على الفحم, Egyptian Boneless Grilled Chicken]
about: دجاجة تُخلى من عظمها قطعة واحدة وتُتبّل بماء البصل، كما يقدمها الحاتي.
course: main
serves: 4
minutes: {prep: 40, cook: 24, wait: 240}
equipment: [شواية, شبكة مزدوجة, خلاط]
picture: grill golden
steps:
- do: نشق الدجاجة من ظهرها، ونمرر السكين ملاصقًا للقفص حتى نرفعه، ثم نكشط عظام الفخذين ونسحبها ونبقي الجلد سليمًا.
  add: [chicken 1.4 kg]
  skill: [debone]
- do: نطحن البصل والطماطم والثوم ونصفي ماءها، ونخلطه بعصير الليمون والزيت والملح والبهارات.
  add: [onion 2, tomato 1, garlic 4, lemon-juice 3 tbsp, vegetable-oil 3 tbsp, salt 2 tsp, paprika 2 tsp, black-pepper 1 tsp, ground-cardamom 0.5 tsp]
  skill: [blend]
- do: نغمر الدجاجة في التتبيلة في الثلاجة 4 ساعات.
  wait: 240
  skill: [marinate]
- do: نبسطها في الشبكة ونشويها فوق جمر متوسط 12 دقيقة لكل وجه.
  timer: 12
  skill: [grill]
  cue: يتحمر الجلد ويبلغ أسمك موضع 74 درجة.
