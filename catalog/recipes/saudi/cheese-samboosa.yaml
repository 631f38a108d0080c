title: سمبوسة الجبن
aliases: [سمبوسة جبنة, سمبوسك جبن, سمبوسك بالجبنة, سمبوسة أجبان, Cheese Samosa]
about: مثلثات رمضان المقرمشة بحشوة جبن ونعناع.
course: side
labels: [classic, ramadan, kids]
serves: 6
minutes: {prep: 30, cook: 12}
picture: turnovers golden triangle
steps:
- do: نفتت الفيتا ونخلطها بالموزاريلا والنعناع وحبة البركة.
  add: [feta 200 g (مصفاة جيدًا), mozzarella 150 g (مبشورة), mint 3 tbsp (مفروم), nigella 1 tsp optional]
- do: نخلط الدقيق بالماء لنصنع لاصقًا كثيفًا.
  add: [flour 2 tbsp, water 3 tbsp]
- do: نضع في طرف كل رقاقة ملعقة كبيرة من الحشوة، ونطويها مثلثات ونلصق آخرها دون أن نترك فتحة في الزوايا.
  add: [samosa-wrapper 24]
  skill: [seal-pastry]
- do: نقليها في زيت غزير على 175 درجة 3 دقائق لكل دفعة، ونقلبها مرة.
  add: [vegetable-oil (للقلي)]
  timer: 3
  skill: [deep-fry]
  cue: تصير ذهبية قبل أن تتسرب الحشوة.
- do: نصفيها ونقدمها ساخنة. ما لم يُقلَ يُجمَّد حتى شهرين ويُقلى دون إذابة.
