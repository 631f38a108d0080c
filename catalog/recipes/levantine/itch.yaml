title: إيتش
aliases: [إيج, سلطة البرغل الأرمنية, Itch, Eetch]
about: سلطة أرمن حلب وبيروت، برغل يتشرب صلصة طماطم ساخنة دون أن يُسلق.
course: salad
serves: 6
minutes: {prep: 15, cook: 13, wait: 30}
picture: salad red
steps:
- do: نذبّل البصل في زيت الزيتون 7 دقائق.
  add: [onion 2 (مفروم), olive-oil 100 ml]
  timer: 7
  skill: [saute]
  cue: يشفّ.
- do: نضيف معجون الطماطم ومعجون الفلفل والماء والكمون والملح، ونغلي 5 دقائق.
  add: [tomato-paste 3 tbsp, pepper-paste 1.5 tbsp, water 1.75 cup, cumin 1 tsp, salt 1 tsp]
  timer: 5
  skill: [simmer]
  cue: تتجانس الصلصة.
- do: نطفئ النار ونضيف البرغل وعصير الليمون، ونغطيه 30 دقيقة.
  add: [fine-bulgur 260 g, lemon-juice 5 tbsp]
  wait: 30
  skill: [soak]
- do: نفككه ونخلطه بالبقدونس والبصل الأخضر والفلفل الرومي.
  add: [parsley 1 (مفروم), green-onion 4 (مفروم), green-bell-pepper 1 (مفروم)]
  skill: [chop]
