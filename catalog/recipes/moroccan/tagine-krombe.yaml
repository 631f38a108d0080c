title: طاجين المكوّر باللحم
aliases: [طاجين الكرومب, Moroccan Cabbage Tagine]
about: المكوّر هو الملفوف، يُسلق ثم يُشرمل في مرق اللحم حتى يذوب.
course: main
serves: 4
minutes: {prep: 15, cook: 130}
picture: tagine orange
steps:
- do: نطهو اللحم مع البصل وزيت الزيتون والبهارات والملح والماء في قدر مغطاة على نار هادئة 90 دقيقة.
  add: [stewing-beef 700 g, onion 1 (مفروم), olive-oil 4 tbsp, ground-ginger 1 tsp, turmeric 1 tsp, salt 1.25 tsp, water 600 ml]
  timer: 90
  skill: [stew]
  cue: يقارب اللحم النضج.
- do: نسلق الملفوف في ماء مغلي 10 دقائق ثم نصفيه جيدًا.
  add: [cabbage 900 g (شرائح عريضة), water]
  timer: 10
  skill: [blanch]
  cue: يذبل.
- do: نضيفه إلى اللحم مع الثوم والبابريكا والكمون والليمون المخلل، ونطهو بغطاء موارب 30 دقيقة.
  add: [garlic 4 (مهروس), paprika 2 tsp, cumin 1.5 tsp, preserved-lemon 0.5]
  timer: 30
  cue: يتشرب الملفوف المرق.
