title: صلصة الحمر
aliases: [حمر, شتني حمر, Yemeni Tamarind Sauce]
about: صلصة حامضة حارة تُغمس فيها الباجية والسمبوسة في عدن.
course: sauce
serves: 6
minutes: {prep: 10, cook: 8, wait: 20}
picture: sauce brown
steps:
- do: ننقع التمر الهندي في الماء الساخن 20 دقيقة، ونمرسه ونصفيه.
  add: [tamarind 80 g, water 1.5 cup]
  wait: 20
  skill: [soak]
- do: نغليه مع الثوم والشطة والكمون والسكر والملح 8 دقائق ثم نبرّده.
  add: [garlic 2 (مهروس), chili-powder 1 tsp, cumin 0.5 tsp, sugar 2 tsp, salt 0.5 tsp]
  timer: 8
  skill: [reduce]
  cue: يغلف الملعقة.
