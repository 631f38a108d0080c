title: فول مدمس شامي
aliases: [فول بالزيت والبندورة, فول سوري, Syrian Ful]
about: يبقى الفول في الشام حبًا صحيحًا، ويُغطى بالطماطم والبقدونس.
course: breakfast
serves: 4
minutes: {prep: 12, cook: 10}
picture: beans brown
steps:
- do: نسخّن الفول في الماء على نار هادئة 10 دقائق.
  add: [cooked-fava-bean 700 g (حب كبير), water 1 cup]
  timer: 10
  skill: [simmer]
  cue: يطرى قشره.
- do: ندق الثوم بالملح، ونخلطه بعصير الليمون والكمون.
  add: [garlic 3, salt 0.75 tsp, lemon-juice 5 tbsp, cumin 1.5 tsp]
  skill: [pound]
- do: نقلّب الفول وقليلًا من مائه بالتتبيلة.
- do: نغطيه بالطماطم والبقدونس مفرومين، ونسكب زيت الزيتون.
  add: [tomato 2, parsley 0.5, olive-oil 6 tbsp]
  skill: [chop]
