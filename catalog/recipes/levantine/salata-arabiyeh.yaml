title: سلطة عربية
aliases: [سلطة فلاحية, سلطة ناعمة, سلطة خضار, Arabic Salad]
about: سلطة كل يوم في فلسطين والأردن، وكلما صغر فرمها طابت.
course: salad
serves: 4
minutes: {prep: 15}
picture: salad red
steps:
- do: نفرم الطماطم والخيار والبصل مكعبات صغيرة جدًا.
  add: [tomato 4, cucumber 4, onion 0.5]
  skill: [chop]
- do: نفرم البقدونس والنعناع ونضيفهما.
  add: [parsley 0.5, mint 0.25]
- do: نتبّلها بعصير الليمون وزيت الزيتون والملح عند التقديم.
  add: [lemon-juice 3 tbsp, olive-oil 3 tbsp, salt 0.75 tsp]
  skill: [dress]
