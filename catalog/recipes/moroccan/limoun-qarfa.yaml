title: البرتقال بالقرفة وماء الزهر
aliases: [الليمون بالقرفة, Moroccan Oranges with Cinnamon]
about: التحلية التي تُختم بها وجبة الطاجين في بيوت المغرب ومطاعمه.
course: sweet
serves: 4
minutes: {prep: 10, wait: 20}
picture: fruit orange
steps:
- do: نقشّر البرتقال بالسكين ونقطعه حلقات نصفّها في طبق.
  add: [orange 5]
  skill: [chop]
- do: نرشه بماء الزهر والسكر البودرة ونبرّده 20 دقيقة.
  add: [orange-blossom-water 2 tsp, powdered-sugar 1 tbsp]
  wait: 20
- do: نرش القرفة ونزينه بالنعناع.
  add: [cinnamon 1 tsp, mint 1 tbsp optional (أوراق)]
