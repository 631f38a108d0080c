title: سلطة البقلة
aliases: [سلطة فرفحينة, سلطة رجلة, Purslane Salad]
about: سلطة صيفية من أوراق البقلة الغضة الحامضة.
course: salad
serves: 4
minutes: {prep: 15}
picture: salad green
steps:
- do: نقطف رؤوس الرجلة وأوراقها ونغسلها جيدًا.
  add: [purslane 3]
- do: نقطّع الطماطم والخيار والبصل الأخضر ونضيفها.
  add: [tomato 2, cucumber 2, green-onion 2]
  skill: [chop]
- do: نتبّلها بالثوم والسماق وعصير الليمون وزيت الزيتون والملح.
  add: [garlic 1 (مهروس), sumac 1 tsp, lemon-juice 2 tbsp, olive-oil 3 tbsp, salt 0.5 tsp]
  skill: [dress]
