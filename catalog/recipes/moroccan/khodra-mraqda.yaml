title: الخضر المرقّدة
aliases: [مخلل مغربي مشكل, Moroccan Pickled Vegetables]
about: مخلل بائعي الزيتون في الأسواق، من الجزر والقرنبيط والفلفل الحار.
course: sauce
serves: 12
minutes: {prep: 20, cook: 3, wait: 2880}
equipment: [برطمان معقم]
picture: pickles orange
steps:
- do: نرصّ الجزر والقرنبيط واللفت والفلفل الحار والثوم في البرطمان.
  add: [carrot 3 (حلقات), cauliflower 300 g (زهرات صغيرة), turnip 1 (أصابع), green-chili 4, garlic 4]
- do: نغلي الماء والخل مع الملح والكزبرة الحب وورق الغار 3 دقائق.
  add: [water 400 ml, vinegar 400 ml, salt 1.5 tbsp, coriander-seed 2 tsp, bay-leaf 2]
  timer: 3
  skill: [quick-pickle]
  cue: يذوب الملح.
- do: نغمر به الخضر وندعها تبرد، ثم نتركها في الثلاجة 48 ساعة ونحفظها فيها.
  wait: 2880
