title: لسانات متبلة
aliases: [سلطة لسانات, Lisanat]
about: لسان مسلوق طويلًا يُقطع رقيقًا ويُتبَّل بالثوم والليمون.
course: side
serves: 6
minutes: {prep: 15, cook: 190}
picture: saute brown
steps:
- do: نغلي اللسان في الماء 10 دقائق ثم نرمي ماءه.
  add: [tongue 1 kg, water]
  timer: 10
  skill: [blanch]
  cue: تطفو الرغوة.
- do: نغمره بماء جديد مع البصل والغار والقرفة والملح، ونطهوه مغطى على نار هادئة 180 دقيقة.
  add: [water 2.5 l, onion 1, bay-leaf 2, cinnamon-stick 1, salt 2 tsp]
  timer: 180
  skill: [simmer]
  cue: تدخله السكين بلا مقاومة.
- do: نقشّره وهو دافئ ونقطّعه شرائح.
  skill: [chop]
- do: نقلّبه بالثوم وعصير الليمون وزيت الزيتون والبقدونس.
  add: [garlic 3 (مهروس), lemon-juice 5 tbsp, olive-oil 4 tbsp, parsley 0.25 (مفروم)]
  skill: [dress]
