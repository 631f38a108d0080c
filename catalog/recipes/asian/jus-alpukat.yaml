title: عصير الأفوكادو الإندونيسي
aliases: [جوس ألبوكات, أفوكادو بالشوكولاتة, Jus Alpukat]
about: يُعامل الأفوكادو في إندونيسيا فاكهةً حلوة، وتُخطط كأسه بالشوكولاتة.
course: drink
serves: 2
minutes: {prep: 8}
equipment: [خلاط]
picture: cold-drink green
steps:
- do: نخلط الأفوكادو والحليب المكثف والماء والثلج حتى ينعم.
  add: [avocado 2 (مقشر بلا نواة), condensed-milk 4 tbsp or condensed-coconut-milk, water 220 ml, ice 6]
  skill: [blend]
- do: نسيّل صلصة الشوكولاتة على جدران الأكواب، ونصب العصير ونقدمه فورًا.
  add: [chocolate-sauce 2 tbsp optional]
