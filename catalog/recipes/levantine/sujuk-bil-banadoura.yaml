title: سجق حلبي بالبندورة
aliases: [سجق أرمني, سجق بالطماطم, Aleppo Sujuk]
about: لحم يُخمَّر بالثوم والحلبة والكمون على طريقة أرمن حلب، ويُقلى بلا غلاف.
course: side
serves: 4
minutes: {prep: 15, cook: 15, wait: 720}
picture: saute red
steps:
- do: نخلط اللحم بالثوم والخل والبهارات والملح.
  add: [minced-beef 500 g (بدهنه), garlic 5 (مهروس), vinegar 1 tbsp, cumin 2 tsp, aleppo-pepper 1 tbsp, fenugreek 1 tsp, allspice 1 tsp, salt 1.25 tsp]
- do: نتركه مغطى في الثلاجة 12 ساعة.
  wait: 720
  skill: [marinate]
- do: نشكّله أقراصًا صغيرة ونحمّرها في مقلاة 9 دقائق.
  timer: 9
  skill: [shape-balls, brown]
  cue: لا أثر للون الوردي.
- do: نضيف الطماطم ونطهو 5 دقائق، ثم نضيف عصير الليمون.
  add: [tomato 3 (مكعبات), lemon-juice 1 tbsp]
  timer: 5
  cue: تذبل الطماطم.
