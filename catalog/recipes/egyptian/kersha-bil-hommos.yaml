title: كرشة بالحمص والصلصة
aliases: [كرشة مصرية, Egyptian Tripe Stew]
about: من أطباق المسمط، كرشة تُسلق طويلًا ثم تُسبّك بالثوم والكزبرة.
course: main
serves: 5
minutes: {prep: 25, cook: 165}
picture: stew red
steps:
- do: ندعك الكرشة بالخل ونشطفها، ونغليها في ماء يغمرها 10 دقائق ونرميه.
  add: [tripe 1 kg (منظفة), vinegar 4 tbsp]
  timer: 10
  skill: [blanch]
  cue: تنكمش وتطفو الرغوة.
- do: نقطّعها مربعات، ونسلقها في الماء مع الهيل وورق الغار مغطاة على نار هادئة ساعتين.
  add: [water 2 l, cardamom 5, bay-leaf 3]
  timer: 120
  skill: [simmer]
  cue: تُقطع بالشوكة.
- do: نشوّح البصل والثوم والكزبرة في الزيت 7 دقائق.
  add: [onion 2 (مفروم), garlic 8 (مهروس), coriander 1 tbsp, vegetable-oil 3 tbsp]
  timer: 7
  cue: يصفرّ البصل.
- do: نضيف الطماطم والكرشة والحمص والملح والشطة ومغرفتين من المرق، ونطبخها 25 دقيقة.
  add: [passata 2 cup, cooked-chickpea 240 g, salt 2 tsp, chili-powder 0.5 tsp]
  timer: 25
  skill: [stew]
  cue: تثخن الصلصة.
