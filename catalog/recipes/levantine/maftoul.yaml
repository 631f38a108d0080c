title: مفتول فلسطيني
aliases: [مفتول, مرمعون, Maftoul]
about: حبات تُفتل باليد من البرغل ودقيق القمح، وتُبخَّر ثم تُسقى بمرق الدجاج والحمص والقرع.
course: main
labels: [guests]
serves: 6
minutes: {prep: 70, cook: 105, wait: 15}
equipment: [قدر بخار]
picture: couscous golden
steps:
- do: نبلّ البرغل ببعض الماء ونتركه 15 دقيقة.
  group: للمفتول
  add: [fine-bulgur 170 g, water 300 ml]
  wait: 15
  skill: [soak]
- do: نفتله براحة اليد في وعاء واسع، ونرشّ الدقيق والملح وبقية الماء بالتناوب حتى تتكوّن حبات صغيرة منفصلة.
  add: [whole-wheat-flour 400 g, salt 1 tsp]
- do: نقلّبه بزيت الزيتون وبذور الكمون، ونبخّره في مصفاة فوق ماء يغلي 35 دقيقة مع تفكيكه مرة.
  add: [olive-oil 4 tbsp, cumin-seed 1 tsp, water]
  timer: 35
  skill: [steam-couscous]
  cue: يغمق لونه ويزول طعم العجين.
- do: نسلق الدجاج في الماء مع البصل والبهارات والملح 30 دقيقة وننزع الرغوة.
  group: للمرق
  add: [chicken-pieces 1.4 kg, water 2 l, onion 4 (أجنحة), allspice 2 tsp, cinnamon 1 tsp, salt 2.5 tsp]
  timer: 30
  skill: [simmer, skim]
  cue: يشفّ البصل.
- do: نضيف القرع والحمص ومعجون الطماطم ونطهو 25 دقيقة.
  add: [pumpkin 500 g (قطع), cooked-chickpea 350 g, tomato-paste 2 tbsp]
  timer: 25
  skill: [stew]
  cue: يطرى القرع ويبلغ الدجاج 74 درجة.
- do: نسقي المفتول ببعض المرق، ونضع فوقه الدجاج والخضار ونقدّم الباقي بجانبه.
