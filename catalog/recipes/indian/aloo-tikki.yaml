title: آلو تكي
aliases: [أقراص البطاطس الهندية, الو تيكي, Aloo Tikki]
about: أقراص بطاطس تُحمّر على مهل فوق صاج الباعة في دلهي.
course: side
serves: 4
minutes: {prep: 20, cook: 45, wait: 30}
picture: cutlet golden disc
steps:
- do: نسلق البطاطس بقشرها 25 دقيقة.
  add: [potato 700 g]
  timer: 25
  skill: [boil]
  cue: تدخلها السكين بسهولة.
- do: نصفيها ونتركها تبرد 30 دقيقة، ثم نقشرها ونبشرها.
  wait: 30
  skill: [grate]
- do: نخلطها بالنشا والفلفل الأخضر والزنجبيل والكزبرة الخضراء والبهارات والملح، ونشكّلها أقراصًا.
  add: [cornstarch 3 tbsp, green-chili 2 (مفروم), ginger 10 g (مبشور), cilantro 15 g, cumin 1 tsp, amchur 1 tsp, salt 1 tsp]
  skill: [shape-balls]
- do: نقليها في الزيت على نار متوسطة 5 دقائق لكل وجه.
  add: [vegetable-oil 5 tbsp]
  timer: 5
  skill: [pan-fry]
  cue: تتكون قشرة ذهبية سميكة.
