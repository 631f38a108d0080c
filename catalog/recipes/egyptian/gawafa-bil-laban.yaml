title: جوافة باللبن
aliases: [عصير جوافة بالحليب, Egyptian Guava Milk]
about: من ثوابت محلات العصير في الخريف، موسم الجوافة البيضاء.
course: drink
serves: 4
minutes: {prep: 10}
equipment: [خلاط]
picture: cold-drink cream
steps:
- do: نغسل الجوافة ونقطع أطرافها ونقسمها أرباعًا.
  add: [guava 500 g]
  skill: [chop]
- do: نخلطها مع الحليب البارد والسكر نبضات قصيرة كي لا تتكسر البذور.
  add: [milk 3 cup or rice-milk, sugar 3 tbsp]
  skill: [blend]
- do: نصفيها ونقدّمها فورًا مع الثلج.
  add: [ice optional]
