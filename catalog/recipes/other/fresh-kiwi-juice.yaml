title: عصير كيوي
aliases: [عصير الكيوي, كيوي بالنعناع, كيوي فريش, Fresh Kiwi Juice]
about: عصير أخضر بين الحلو والحامض. نختار له ثمارًا لينة، فالقاسية شديدة الحموضة.
course: drink
serves: 3
minutes: {prep: 10}
equipment: [خلاط]
picture: cold-drink green
steps:
- do: نشقّ الكيوي أنصافًا، ونخرج لبّه من القشر بملعقة.
  add: [kiwi 6 (ناضج)]
- do: نخلط الماء مع السكر والنعناع في الخلاط حتى يذوب السكر.
  add: [water 400 ml (بارد), sugar 3 tbsp, mint 3 g optional (أوراق)]
  skill: [blend]
- do: نضيف الكيوي ونخلط ثواني معدودة على سرعة منخفضة.
  cue: ينعم اللب وتبقى البذور السوداء سليمة، فطحنها يجعله مرًّا.
- do: نملأ الكؤوس بالثلج ونصبّه عليه فورًا.
  add: [ice optional]
