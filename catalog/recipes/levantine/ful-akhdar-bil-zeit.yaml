title: فول أخضر بالزيت
aliases: [فول مقلى, فول بالكزبرة, Ful bi Zeit]
about: قرون الفول الربيعية تُطبخ بقشرها مع الكزبرة والثوم.
course: side
serves: 4
minutes: {prep: 15, cook: 40}
picture: vegetables green
steps:
- do: ننزع خيوط الفول ونقطّع قرونه.
  add: [fresh-fava 800 g (قرون طرية)]
  skill: [chop]
- do: نذبّل البصل في زيت الزيتون 5 دقائق.
  add: [onion 1 (مفروم), olive-oil 6 tbsp]
  timer: 5
  skill: [saute]
  cue: يشفّ.
- do: نضيف الفول والملح والماء، ونطهوه مغطى على نار هادئة 30 دقيقة.
  add: [salt 1.25 tsp, water 1 cup]
  timer: 30
  skill: [stew]
  cue: تطرى القرون.
- do: نضيف الثوم والكزبرة ونقلّب 3 دقائق، ثم نضيف عصير الليمون.
  add: [garlic 6 (مهروس), cilantro 1 (مفرومة), lemon-juice 2 tbsp]
  timer: 3
  cue: يجف الماء ويبقى الزيت.
