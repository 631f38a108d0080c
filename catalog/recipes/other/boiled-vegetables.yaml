title: خضار مسلوقة
aliases: [خضار مسلوق, خضروات مسلوقة, خضرة مسلوقة, Boiled Vegetables]
about: تنزل الخضار في القدر بحسب صلابتها، فتنضج معًا وتحتفظ بلونها.
course: side
serves: 4
minutes: {prep: 12, cook: 20}
picture: vegetables green
steps:
- do: نغلي الماء مع الملح، ونسلق فيه البطاطس والجزر 8 دقائق.
  add: [water, salt 1 tsp, potato 2 (مكعبات), carrot 2 (حلقات سميكة)]
  timer: 8
  skill: [boil]
  cue: تلين أطرافها ويبقى قلبها متماسكًا.
- do: نضيف الفاصوليا الخضراء ونسلق 3 دقائق.
  add: [green-bean 150 g (مقطعة)]
  timer: 3
  cue: يزهو لونها.
- do: نضيف الكوسا والبروكلي ونسلق 4 دقائق والقدر مكشوف.
  add: [zucchini 2 (حلقات سميكة), broccoli 200 g or cauliflower (زهرات)]
  timer: 4
  cue: تدخل الشوكة في الخضار كلها دون أن تتفتت.
- do: نصفيها فورًا ونقلّبها بزيت الزيتون وعصير الليمون والكمون. تبقى في الثلاجة 3 أيام.
  add: [olive-oil 1 tbsp, lemon-juice 1 tbsp, cumin 0.5 tsp]
  skill: [drain]
