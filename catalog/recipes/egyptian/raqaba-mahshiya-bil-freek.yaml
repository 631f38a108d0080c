title: رقبة ضاني محشية بالفريك
aliases: [رقبة خروف محشية مصرية, Egyptian Stuffed Lamb Neck]
about: من أطباق عيد الأضحى، تُخلى الرقبة من فقراتها وتُخاط على الفريك.
course: main
serves: 4
minutes: {prep: 50, cook: 175}
equipment: [فرن, إبرة طبخ]
picture: roast brown
steps:
- do: نشق الرقبة طوليًا ونفصل اللحم عن الفقرات قطعة واحدة، وندعكه بالملح والفلفل الأسود.
  add: [lamb-neck 1.5 kg (كاملة), salt 1 tsp, black-pepper 1 tsp]
  skill: [debone]
- do: نشوّح البصل في السمن، ونضيف الفريك المغسول والماء والملح والقرفة، ونغطيه 15 دقيقة.
  add: [onion 1 (مفروم), ghee 2 tbsp or vegetable-oil, freekeh 1 cup or short-grain-rice, water 1 cup, salt 0.75 tsp, cinnamon 0.5 tsp]
  timer: 15
  cue: يجف الماء.
- do: نخيط اللحم على هيئة كيس ونحشوه دون كبس، ثم نغلقه.
  add: [twine]
  skill: [stuff-whole]
- do: نضعه مع الفقرات في الماء والبصل والهيل والملح، ونغطيه على نار هادئة 135 دقيقة.
  add: [water 2 l, onion 1 (أنصاف), cardamom 5, salt 1 tsp]
  timer: 135
  skill: [simmer]
  cue: تدخل الشوكة بلا مقاومة.
- do: ندهنه بالسمن ونحمّره في فرن مسخّن مسبقًا على 220 درجة 20 دقيقة، ثم ننزع الخيط ونقطّعه حلقات.
  add: [ghee 1 tbsp or vegetable-oil]
  timer: 20
  skill: [roast]
  cue: يصير بنيًا.
