title: سلطة كابريزي
aliases: [سلطة الموزاريلا والطماطم, كابريس, Caprese Salad]
about: تحمل اسم جزيرة كابري، ولا يدخلها هناك خل.
course: salad
serves: 4
minutes: {prep: 10}
picture: salad red disc
steps:
- do: نقطع الطماطم والموزاريلا شرائح بسمك واحد، ونجفف الجبن برفق.
  add: [tomato 4 (ناضجة), fresh-mozzarella 300 g]
  skill: [chop]
- do: نصفّها بالتناوب وبينها الريحان.
  add: [basil 15 g]
- do: نرش الملح والأوريغانو وزيت الزيتون عند التقديم.
  add: [salt 0.5 tsp, oregano 0.5 tsp, olive-oil 3 tbsp]
  skill: [dress]
