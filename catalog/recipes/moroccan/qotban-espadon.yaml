title: قطبان سمك أبو سيف الطنجاوية
aliases: [بروشيت الإسبادون, Tangier Swordfish Brochettes]
about: يُصاد أبو سيف في مضيق جبل طارق، ويُشوى في طنجة مكعبات مشرملة.
course: main
serves: 4
minutes: {prep: 20, cook: 8, wait: 30}
equipment: [شواية, أسياخ]
picture: skewers golden
steps:
- do: نتبّل السمك بالثوم والبقدونس والبهارات والملح وزيت الزيتون وعصير الليمون، ونبرّده 30 دقيقة.
  add: [swordfish 700 g (مكعبات), garlic 3 (مهروس), parsley 0.5 (مفروم), paprika 2 tsp, cumin 1 tsp, salt 1 tsp, olive-oil 4 tbsp, lemon-juice 2 tbsp]
  wait: 30
  skill: [marinate]
- do: نشكّه في الأسياخ بالتناوب مع الفلفل الرومي.
  add: [green-bell-pepper 2 (مربعات)]
  skill: [skewer]
- do: نشويه على نار قوية 8 دقائق مع التقليب.
  timer: 8
  skill: [grill]
  cue: يبيضّ وسطه ويبقى طريًا.
