title: فطر سوتيه بالثوم والبقدونس
aliases: [مشروم تريفولاتي, Funghi Trifolati]
about: سُمّي على اسم الكمأة في لهجة الشمال، لأنه يُقطع رقيقًا مثلها.
course: side
serves: 4
minutes: {prep: 10, cook: 12}
picture: saute brown
steps:
- do: نحمّر الفطر في زيت الزيتون في مقلاة واسعة على نار عالية 9 دقائق.
  add: [mushroom 600 g (شرائح), olive-oil 4 tbsp]
  timer: 9
  skill: [brown]
  cue: يجف ماؤه ويتحمر.
- do: نضيف الثوم والملح والفلفل ونقلّب دقيقتين، ثم نرش البقدونس.
  add: [garlic 3 (مفروم), salt 0.75 tsp, black-pepper 0.25 tsp, parsley 3 tbsp (مفروم)]
  timer: 2
  skill: [saute]
  cue: تفوح رائحة الثوم.
