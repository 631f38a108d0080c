title: كبدة بالردة
aliases: [كبدة شرقاوي, كبدة مقلية بالنخالة, Egyptian Bran-Fried Liver]
about: طريقة محلات الشرقاوي، شرائح عريضة تُغلّف بنخالة القمح وتُقلى سريعًا.
course: main
serves: 4
minutes: {prep: 15, cook: 12, wait: 20}
picture: cutlet dark
steps:
- do: نتبّل الكبدة بالثوم والخل والكمون والشطة والملح، ونبرّدها 20 دقيقة.
  add: [liver 600 g (شرائح رقيقة), garlic 6 (مهروس), vinegar 2 tbsp, cumin 2 tsp, chili-powder 0.5 tsp, salt 1 tsp]
  wait: 20
  skill: [marinate]
- do: نخلط النخالة بالدقيق ونضغط فيها الشرائح من الوجهين.
  add: [bran 1.5 cup, flour 3 tbsp]
- do: نقليها في زيت غزير على 180 درجة دقيقتين لكل وجه.
  add: [vegetable-oil]
  timer: 2
  skill: [deep-fry]
  cue: تقرمش ولا يخرج منها دم.
- do: نقدّمها على الجرجير مع الليمون.
  add: [arugula 1 optional, lemon 1 optional]
