title: شيش طاووق
aliases: [شيش طاوق, طاووق, Shish Tawook]
about: مكعبات دجاج يطرّيها الزبادي والليمون، وتُشوى على نار قوية حتى لا تجف.
course: main
labels: [classic, kids, guests]
serves: 4
minutes: {prep: 20, cook: 12, wait: 240}
equipment: [شواية]
picture: skewers orange
steps:
- do: نخلط الزبادي وعصير الليمون وزيت الزيتون والثوم ومعجون الطماطم والبهارات والملح.
  add: [yogurt 120 g or coconut-yogurt, lemon-juice 4 tbsp, olive-oil 3 tbsp, garlic 6 (مهروس), tomato-paste 1 tbsp, paprika 2 tsp, allspice 0.5 tsp, salt 1.5 tsp]
  skill: [whisk]
- do: نقطّع الدجاج مكعبات ونتبّله بالخليط في الثلاجة 4 ساعات.
  add: [chicken-breast 800 g]
  wait: 240
  skill: [marinate]
- do: نشكّه في الأعواد بالتناوب مع قطع الفلفل الرومي.
  add: [skewer 8, green-bell-pepper 1]
  skill: [skewer]
- do: نشويه على نار متوسطة إلى قوية 12 دقيقة مع التقليب، ونقدّمه مع الثومية.
  add: [toum 4 tbsp optional]
  timer: 12
  skill: [grill]
  cue: تتحمر أطرافه ويبلغ داخله 74 درجة.
