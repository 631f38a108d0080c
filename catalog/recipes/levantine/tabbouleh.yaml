title: تبولة
aliases: [تبوله, تبولة لبنانية, Tabbouleh]
about: سلطة لبنان الأشهر، قوامها البقدونس ولا يدخلها من البرغل إلا القليل.
course: salad
labels: [classic, ramadan, guests]
serves: 4
minutes: {prep: 25, wait: 15}
picture: salad green
steps:
- do: نغسل البرغل وننقعه في عصير الليمون 15 دقيقة.
  add: [fine-bulgur 3 tbsp optional, lemon-juice 5 tbsp]
  wait: 15
  skill: [soak]
- do: نجفف البقدونس والنعناع جيدًا بعد غسلهما، ونفرمهما ناعمًا بسكين حادة.
  add: [parsley 3, mint 0.5]
  skill: [chop]
- do: نفرم الطماطم مكعبات صغيرة، ونفرم البصل الأخضر ونفركه بالملح والبهار الحلو.
  add: [tomato 3, green-onion 3, salt 1 tsp, allspice 0.25 tsp]
  skill: [chop]
- do: نخلط الجميع بزيت الزيتون قبل التقديم مباشرة، ونقدّمها مع ورق الخس.
  add: [olive-oil 80 ml, lettuce 0.5 optional]
  skill: [dress]
