title: كمونية مصرية
aliases: [كمونية باللحمة والبطاطس, Egyptian Kammounia]
about: يخنة بصل ولحم يغلب عليها الكمون، ويُضاف معظمه في آخر الطبخ.
course: main
serves: 4
minutes: {prep: 15, cook: 105}
picture: stew brown
steps:
- do: نحمّر اللحم والبصل في الزيت 12 دقيقة.
  add: [stewing-beef 600 g, onion 2 (مفروم), vegetable-oil 3 tbsp]
  timer: 12
  skill: [brown]
  cue: يصير البصل ذهبيًا.
- do: نضيف معجون الطماطم والماء والملح والكمون، ونغطيه على نار هادئة 65 دقيقة.
  add: [tomato-paste 1 tbsp, water 3 cup, salt 1.5 tsp, cumin 1 tsp]
  timer: 65
  skill: [stew]
  cue: يلين اللحم.
- do: نضيف البطاطس ونتركها 20 دقيقة.
  add: [potato 3 (مكعبات)]
  timer: 20
  cue: تدخلها الشوكة.
- do: ندق الثوم مع الكمون ونقلّبه فيها 5 دقائق.
  add: [garlic 6, cumin 2 tsp]
  timer: 5
  skill: [pound]
  cue: يثخن المرق وتفوح رائحته.
