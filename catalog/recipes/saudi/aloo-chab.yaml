title: آلو جاب
aliases: [چاب بطاط, كبة بطاط خليجية, Aloo Chap]
about: أقراص بطاطس محشوة بالخضار المبهّرة، من مقليات البحرين والقطيف.
course: side
serves: 5
minutes: {prep: 40, cook: 45}
picture: cutlet golden disc
steps:
- do: نسلق البطاطس في ماء يغمرها 22 دقيقة، ثم نصفيها جيدًا ونهرسها مع النشا والملح.
  add: [potato 800 g (مقشرة ومقطعة), water, cornstarch 2 tbsp, salt 1 tsp]
  timer: 22
  skill: [boil, mash]
  cue: تنهرس بسهولة.
- do: نشوّح البصل والخضار والبهارات والملح في الزيت 10 دقائق.
  add: [onion 1 (مفروم), mixed-vegetables 250 g, gulf-spice 2 tsp, salt 0.5 tsp, vegetable-oil 2 tbsp]
  timer: 10
  skill: [saute]
  cue: تلين وتجف.
- do: حين تبرد البطاطس نبسط قطعة منها في الكف، ونضع فيها من الخضار ونغلقها قرصًا، ثم نغمسه في البيض المخفوق ثم البقسماط.
  add: [egg 2, breadcrumb 100 g or gluten-free-breadcrumb]
  skill: [stuff, bread-coat]
- do: نقليها في الزيت دقيقتين لكل وجه.
  add: [vegetable-oil 0.75 cup]
  timer: 2
  skill: [pan-fry]
  cue: تصير ذهبية.
