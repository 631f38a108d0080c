title: غاتي كي سبزي
aliases: [كاري أصابع دقيق الحمص, Gatte ki Sabzi]
about: قطع من عجين دقيق الحمص في مرق الزبادي، من مطبخ صحراء راجستان القليل الخضار.
course: main
serves: 4
minutes: {prep: 25, cook: 35}
picture: curry yellow disc
steps:
- do: نعجن دقيق الحمص والنانخة والملح والزيت والزبادي والماء عجينة قاسية، ونفتلها حبالًا بسمك الإصبع.
  group: للعجين
  add: [chickpea-flour 200 g, ajwain 0.5 tsp, salt 0.5 tsp, vegetable-oil 2 tbsp, yogurt 3 tbsp, water 2 tbsp]
  skill: [knead]
- do: نسلقها في الماء المغلي 14 دقيقة، ثم نقطعها دوائر ونحتفظ بالماء.
  add: [water 1 l]
  timer: 14
  skill: [boil]
  cue: تطفو وتظهر عليها فقاعات.
- do: نقلي الكمون ومعجون الزنجبيل والثوم في السمن، ونصب الزبادي المخفوق بالبهارات ونحرّك 7 دقائق.
  group: للمرق
  add: [cumin-seed 1 tsp, ginger-garlic-paste 2 tsp, ghee 3 tbsp or vegetable-oil, yogurt 300 g, coriander 1 tbsp, kashmiri-chili 2 tsp, turmeric 0.5 tsp]
  timer: 7
  skill: [cook-yogurt]
  cue: يغلي ويظهر السمن.
- do: نضيف القطع ونصف ماء سلقها والملح، ونطهو 10 دقائق.
  add: [salt 0.75 tsp]
  timer: 10
  skill: [simmer]
  cue: يثخن المرق قليلًا.
