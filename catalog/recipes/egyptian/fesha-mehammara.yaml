title: فشة محمرة
aliases: [فشة بالثوم والكمون, Egyptian Fried Lung]
about: من فواكه اللحوم على عربات السمين، تُسلق ثم تُحمّر بالثوم والفلفل الحار.
course: main
serves: 4
minutes: {prep: 20, cook: 65}
picture: saute dark
steps:
- do: نسلق الفشة في ماء وفير مع البصل وورق الغار 50 دقيقة، ونزيل الرغوة ونزيد الماء كلما نقص.
  add: [lung 800 g, onion 1, bay-leaf 2]
  timer: 50
  skill: [boil, skim]
  cue: تلين ويغمق لونها حتى وسطها.
- do: نقطّعها مكعبات وننزع الغضاريف، ونحمّرها في الزيت 10 دقائق.
  add: [vegetable-oil 4 tbsp]
  timer: 10
  skill: [brown]
  cue: تقرمش أطرافها.
- do: نضيف الثوم والفلفل الحار والكمون والملح ونقلّب دقيقتين، ثم نعصر الليمون.
  add: [garlic 6 (مهروس), green-chili 2, cumin 2 tsp, salt 1.25 tsp, lemon 1]
  timer: 2
  cue: يصفرّ الثوم.
