title: مقانق لبنانية
aliases: [مقانق, نقانق بدبس الرمان, Makanek]
about: نقانق صغيرة بالصنوبر والقرنفل، تُطفأ في المقلاة بدبس الرمان والليمون.
course: side
serves: 6
minutes: {prep: 60, cook: 12, wait: 720}
equipment: [قمع حشو]
picture: saute brown finger
steps:
- do: نخلط اللحم بالخل والصنوبر والبهارات والملح حتى يصير لزجًا.
  add: [minced-lamb 750 g (بدهنه), grape-vinegar 3 tbsp, pine-nut 50 g optional, coriander 2 tsp, allspice 1.5 tsp, ground-clove 0.25 tsp, nutmeg 0.25 tsp, salt 2 tsp]
- do: نغسل الأمعاء ونحشوها دون فراغات، ثم نبرمها أصابع قصيرة ونثقبها بإبرة.
  add: [casing 80 g (رفيعة)]
  skill: [stuff-casing]
- do: نتركها مكشوفة في الثلاجة 12 ساعة.
  wait: 720
- do: نفصلها ونقليها في الزيت على نار متوسطة 10 دقائق.
  add: [vegetable-oil 2 tbsp]
  timer: 10
  skill: [pan-fry]
  cue: تتحمر ويبلغ داخلها 74 درجة.
- do: نطفئ النار ونقلّبها بدبس الرمان وعصير الليمون.
  add: [pomegranate-molasses 2 tbsp, lemon-juice 2 tbsp]
