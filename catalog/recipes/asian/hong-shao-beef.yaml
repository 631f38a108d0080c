title: لحم صيني مطهو بالصويا واليانسون
aliases: [هونغ شاو, لحم صيني أحمر, Red Braised Beef]
about: لونه المحمر من سكر يُكرمل في الزيت قبل دخول اللحم.
course: main
serves: 4
minutes: {prep: 15, cook: 130}
picture: stew dark
steps:
- do: نسلق اللحم 3 دقائق، ثم نشطفه ونجففه جيدًا.
  add: [beef-brisket 800 g (مكعبات)]
  timer: 3
  skill: [blanch]
  cue: تخرج رغوته.
- do: نذيب السكر في الزيت على نار هادئة 4 دقائق، ثم نقلّب فيه اللحم بحذر.
  add: [sugar 2 tbsp, vegetable-oil 2 tbsp]
  timer: 4
  skill: [caramel]
  cue: يصير السكر كهرمانيًا.
- do: نضيف الزنجبيل والبهارات وصلصة الصويا والماء الساخن، ونطهو مغطى على نار هادئة 95 دقيقة.
  add: [ginger 25 g, star-anise 2, cinnamon-stick 1, bay-leaf 2, soy-sauce 4 tbsp or coconut-aminos, water 800 ml]
  timer: 95
  skill: [braise]
  cue: تدخل الشوكة بسهولة.
- do: نضيف الجزر ونكمل دون غطاء 25 دقيقة.
  add: [carrot 3 (قطع كبيرة)]
  timer: 25
  skill: [reduce]
  cue: يلين الجزر وتثقل الصلصة.
