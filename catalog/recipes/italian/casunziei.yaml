title: رافيولي الشمندر
aliases: [كازونزيي, رافيولي البنجر, Casunziei]
about: أهلّة من كورتينا في جبال الدولوميت، تشفّ عن حشوتها الحمراء.
course: main
serves: 4
minutes: {prep: 70, cook: 65, wait: 30}
equipment: [نشّابة أو آلة باستا]
picture: dumplings pink crescent
steps:
- do: نسلق الشمندر والبطاطس بقشرهما في قدر مغطى 45 دقيقة، ثم نقشرهما ونهرسهما.
  add: [beet 450 g (حبات صغيرة), potato 150 g, water]
  timer: 45
  skill: [boil, mash]
  cue: تدخل السكين بسهولة.
- do: نقلّب الهريس في الزبدة مع الملح والقرفة على نار متوسطة 8 دقائق ونبرّده.
  add: [butter 25 g or olive-oil, salt 0.75 tsp, cinnamon pinch]
  timer: 8
  cue: يجف ويتماسك.
- do: نعجن الدقيق والبيض حتى تنعم العجينة، ونغطيها 30 دقيقة.
  add: [flour 300 g, egg 3]
  wait: 30
  skill: [knead]
- do: نفردها بسمك 1 مم ونقطع دوائر قطرها 7 سم، ونحشوها ونغلقها أهلّة.
  skill: [fresh-pasta, seal-pastry]
- do: نسلقها في ماء مغلي مملح 4 دقائق، ونقدمها بالزبدة المذابة والبارميزان.
  add: [salt, butter 60 g or vegan-butter, parmesan 50 g optional]
  timer: 4
  skill: [boil-pasta]
  cue: تطفو وتلين حوافها.
