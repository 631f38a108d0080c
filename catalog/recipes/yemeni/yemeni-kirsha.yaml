title: كرشة يمنية
aliases: [كرشة بالحوائج, تقاطيع يمنية, Yemeni Tripe]
about: كرشة مقطعة صغيرًا تُطبخ بالحوائج والطماطم في أيام عيد الأضحى.
course: main
serves: 4
minutes: {prep: 30, cook: 140}
picture: stew orange
steps:
- do: نفرك الكرشة بالخل ونغسلها، ثم نغليها في ماء وفير 15 دقيقة ونرمي ماءها.
  add: [tripe 800 g (منظفة), vinegar 4 tbsp, water]
  timer: 15
  skill: [blanch]
  cue: تنكمش وتزول رائحتها.
- do: نقطعها صغيرًا ونسلقها في الماء مع الغار مغطاة على نار هادئة 100 دقيقة.
  add: [water 1.5 l, bay-leaf 2]
  timer: 100
  skill: [simmer]
  cue: تنقطع بالملعقة.
- do: نشوّح البصل والثوم في الزيت 6 دقائق.
  add: [onion 2 (مفروم), garlic 5, vegetable-oil 3 tbsp]
  timer: 6
  skill: [saute]
  cue: يصفر البصل.
- do: نضيف الكرشة وبعض مرقها والطماطم والفلفل الحار والحوائج والملح، ونطهو 18 دقيقة.
  add: [tomato 3 (مفرومة), green-chili 2, hawaij 1 tbsp, salt 1.5 tsp]
  timer: 18
  skill: [reduce]
  cue: تثخن الصلصة.
