title: خبز مهياوة
aliases: [خبز بالمهياوة, خبز مهياوه بالبيض, Mahyawa Bread]
about: خبز ساخن مدهون بصلصة السمك المخمّر، فطور محبوب في البحرين وقطر.
course: breakfast
serves: 2
minutes: {prep: 5, cook: 8}
picture: pancakes brown triangle
steps:
- do: نخفق البيض، ونضع الخبز رغيفًا رغيفًا في مقلاة مدهونة بالسمن.
  add: [egg 2 optional, saj-bread 2, ghee 1 tbsp or vegetable-oil]
  skill: [whisk]
- do: نفرد البيض على وجهه ونرش المهياوة، ونغطيه على نار متوسطة 4 دقائق.
  add: [mahyawa 1 tbsp]
  timer: 4
  skill: [pan-fry]
  cue: يتماسك البيض ويقرمش الأسفل.
- do: ننثر البصل الأخضر ونطويه.
  add: [green-onion 2 (مفروم)]
