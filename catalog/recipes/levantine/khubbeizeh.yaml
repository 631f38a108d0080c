title: خبيزة بالبصل والزيت
aliases: [خبيزة فلسطينية, خبيزة محوسة, Khubbeizeh]
about: ورق بري يُجمع بعد مطر الشتاء في فلسطين والأردن، ويُحوَّس بالبصل.
course: side
serves: 4
minutes: {prep: 20, cook: 25}
picture: vegetables green
steps:
- do: نقطف أوراق الخبيزة ونغسلها مرارًا ونفرمها خشنًا.
  add: [mallow 700 g]
  skill: [chop]
- do: نقلّب البصل في زيت الزيتون 10 دقائق.
  add: [onion 2 (مفروم), olive-oil 6 tbsp]
  timer: 10
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف الخبيزة والملح والفلفل الحار، ونغطيها على نار هادئة 15 دقيقة.
  add: [salt 1 tsp, green-chili 1 optional]
  timer: 15
  skill: [simmer]
  cue: تطرى ويجف ماؤها.
- do: نقدّمها مع عصير الليمون.
  add: [lemon-juice 2 tbsp]
