title: التاغرة الشمالية
aliases: [تاكرة الشطون, طاجين الشطون, Tangier Tagra]
about: تحمل اسم إنائها الفخاري في طنجة وتطوان، وتُطبخ بالسمك الصغير والثوم والزعتر.
course: main
serves: 4
minutes: {prep: 20, cook: 25}
equipment: [طبق فخار]
picture: tagine red
steps:
- do: نخلط الثوم والبقدونس والزعتر البري والبابريكا والملح وزيت الزيتون وعصير الليمون.
  add: [garlic 6 (مفروم), parsley 0.5 (مفروم), dried-thyme 2 tsp, paprika 2 tsp, salt 1 tsp, olive-oil 5 tbsp, lemon-juice 2 tbsp]
- do: نفرش الطماطم في الفخار، ونقلّب السردين في التتبيلة ونصفّه فوقها دائريًا مع الفلفل الحار.
  add: [tomato 2 (حلقات رفيعة), sardine 700 g (صغير منظف بلا شوك), green-chili 2]
  skill: [layer]
- do: نضيف الماء، ونغطي ونطهو على نار متوسطة إلى هادئة 15 دقيقة.
  add: [water 60 ml]
  timer: 15
  skill: [simmer]
  cue: يبيضّ السمك.
- do: نكشف الإناء ونكمل 10 دقائق.
  timer: 10
  cue: يجف الماء ويبقى الزيت.
