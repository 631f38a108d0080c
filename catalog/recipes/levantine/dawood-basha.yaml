title: داود باشا
aliases: [داوود باشا, كرات اللحم بالصلصة, Dawood Basha]
about: كرات لحم صغيرة في صلصة بصل وطماطم، تُنسب إلى أحد ولاة العهد العثماني.
course: main
labels: [classic]
serves: 4
minutes: {prep: 20, cook: 42}
picture: meatballs red ball
steps:
- do: نخلط اللحم بالبهارات والملح ونكوّره كرات صغيرة.
  add: [minced-beef 600 g, seven-spice 1.5 tsp, cinnamon 0.25 tsp, salt 1 tsp]
  skill: [shape-balls]
- do: نحمّرها في الزيت 7 دقائق ونرفعها.
  add: [vegetable-oil 2 tbsp]
  timer: 7
  skill: [brown]
  cue: تتحمر وتتماسك.
- do: نذبّل البصل والصنوبر في القدر نفسه 10 دقائق.
  add: [onion 3 (أجنحة), pine-nut 30 g optional]
  timer: 10
  skill: [saute]
  cue: يصير البصل ذهبيًا.
- do: نضيف معجون الطماطم ودبس الرمان والماء والملح، ونعيد الكرات ونطهو 22 دقيقة.
  add: [tomato-paste 3 tbsp, pomegranate-molasses 1 tbsp, water 2.5 cup, salt 0.75 tsp]
  timer: 22
  skill: [simmer]
  cue: تثخن الصلصة ولا أثر للون الوردي.
