title: الدجاج المبخّر المغربي
aliases: [دجاج مفوّر, Moroccan Steamed Chicken]
about: دجاجة تنضج في الكسكاس بلا مرق، وتُؤكل بالملح والكمون.
course: main
serves: 4
minutes: {prep: 10, cook: 80}
equipment: [كسكاس]
picture: roast yellow
steps:
- do: ندهن الدجاجة بالزبدة والزعفران والزنجبيل والملح، ونضع في جوفها البقدونس والثوم.
  add: [chicken 1.4 kg, butter 30 g or olive-oil 2 tbsp, saffron pinch, ground-ginger 1 tsp, salt 1.5 tsp, parsley 0.5, garlic 4]
- do: نضعها في مصفاة الكسكاس فوق ماء يغلي، ونغطيها بإحكام ونبخّرها 80 دقيقة، ونزيد ماء مغليًا كلما نقص.
  add: [water]
  timer: 80
  skill: [steam]
  cue: تبلغ حرارة الفخذ 74 درجة.
- do: نقدمها ساخنة ونرش عليها الكمون.
  add: [cumin 2 tsp]
