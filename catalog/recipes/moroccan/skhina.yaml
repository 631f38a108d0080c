title: السخينة المغربية
aliases: [الدفينة, Dafina, Skhina]
about: طبق السبت عند يهود المغرب، يبيت في الفرن حتى يسمرّ بيضه وبطاطسه.
course: main
serves: 6
minutes: {prep: 30, cook: 495, wait: 600}
equipment: [فرن, قدر ثقيلة تدخل الفرن]
picture: stew brown
steps:
- do: ننقع الحمص في ماء وفير 10 ساعات، ثم نصفيه ونفرشه في القدر.
  add: [chickpea 250 g, water]
  wait: 600
  skill: [soak]
- do: نضع فوقه اللحم والبطاطس والبيض بقشره والثوم والتمر.
  add: [beef-shank 1.2 kg, potato 8 (صغيرة مقشرة), egg 6 optional (مغسول), garlic 10, date 4]
  skill: [layer]
- do: نخلط القمح بالزيت والبابريكا، ونصرّه في الشاش صرة رخوة ونضعه في القدر.
  add: [wheat 200 g or parboiled-rice, vegetable-oil 3 tbsp, paprika 2 tsp, cheesecloth 1]
- do: نضيف البهارات والملح والماء، ونغلي 15 دقيقة ونزيل الرغوة.
  add: [turmeric 1 tsp, cinnamon 0.5 tsp, black-pepper 1 tsp, salt 1 tbsp, water 2 l]
  timer: 15
  skill: [skim]
  cue: يصفو وجه المرق.
- do: نغلق القدر بورق الألمنيوم ثم بغطائها، وندخلها فرنًا مسخَّنًا إلى 120 درجة 8 ساعات، ثم نقدم كل صنف في طبق.
  add: [foil 1]
  timer: 480
  skill: [sealed-roast]
  cue: تسمرّ البطاطس وتُهرس الحبة بسهولة.
