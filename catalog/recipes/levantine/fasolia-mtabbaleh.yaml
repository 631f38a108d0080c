title: فاصوليا متبلة
aliases: [سلطة فاصوليا عريضة, Fasolia Mtabbaleh]
about: فاصوليا بيضاء بالثوم والليمون، من صحون الصوم والمازة في لبنان.
course: salad
serves: 4
minutes: {prep: 10, cook: 5}
picture: beans white
steps:
- do: نسخّن الفاصوليا في الماء 5 دقائق ثم نصفيها.
  add: [cooked-white-bean 500 g, water]
  timer: 5
  skill: [boil]
  cue: تسخن حتى قلبها.
- do: ندق الثوم بالملح، ونخلطه بعصير الليمون وزيت الزيتون.
  add: [garlic 2, salt 0.5 tsp, lemon-juice 3 tbsp, olive-oil 4 tbsp]
  skill: [pound]
- do: نقلّب الفاصوليا بالتتبيلة مع البقدونس والبصل الأخضر.
  add: [parsley 0.5 (مفروم), green-onion 2 (مفروم)]
  skill: [dress]
