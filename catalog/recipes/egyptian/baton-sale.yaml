title: باتون ساليه
aliases: [باتون ساليه بالكمون, باتون سالية, أصابع مالحة بالكمون, Baton Sale]
about: أصابع الأفران المصرية المالحة، هشّة بالكمون وتعيش أسبوعًا في علبة محكمة.
course: bread
serves: 8
minutes: {prep: 30, cook: 50, wait: 55}
equipment: [فرن]
picture: biscuits golden finger
steps:
- do: نخلط الدقيق والخميرة والسكر والملح والكمون، ونفرك فيها الزبدة والزيت حتى تصير كالرمل.
  add: [flour 375 g, yeast 1.5 tsp, sugar 2 tsp, salt 1 tsp, cumin-seed 2 tsp, butter 80 g or vegan-butter, vegetable-oil 50 ml]
  skill: [rub-in]
- do: نجمعها بالماء عجينة متماسكة دون عجن طويل، ونغطيها 40 دقيقة.
  add: [water 140 ml (دافئ)]
  wait: 40
  skill: [proof]
- do: نفردها بسمك 7 مم ونقطعها أصابع، ونرصّها في صينيتين لترتاح 15 دقيقة.
  wait: 15
  skill: [roll-dough]
- do: ندهنها بالبيض وننثر عليها السمسم.
  add: [egg 1 or water 2 tbsp, sesame 2 tbsp optional]
- do: نخبز كل صينية في فرن مسخّن على 180 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: تصير ذهبية، وإذا كسرنا واحدة وجدناها جافة من الداخل.
