title: بيستو الطماطم المجففة
aliases: [بيستو أحمر, Pesto Rosso]
about: صلصة جنوبية من الطماطم التي تُجفف على الأسطح صيفًا.
course: sauce
serves: 6
minutes: {prep: 10, wait: 15}
equipment: [خلاط]
picture: sauce red
steps:
- do: ننقع الطماطم المجففة في ماء ساخن 15 دقيقة ونعصرها.
  add: [sun-dried-tomato 120 g, water]
  wait: 15
  skill: [soak]
- do: نطحنها مع اللوز والثوم والريحان طحنًا خشنًا.
  add: [almond 40 g or sunflower-seed, garlic 1, basil 15 g]
  skill: [blend]
- do: نخلط زيت الزيتون والبيكورينو، ونحفظها مغطاة في الثلاجة ونستعملها خلال أيام قليلة.
  add: [olive-oil 120 ml, pecorino 40 g optional]
