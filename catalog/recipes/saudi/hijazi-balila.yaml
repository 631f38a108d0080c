title: بليلة حجازية
aliases: [بليلة بالخل, بليلة جدة, Hijazi Balila]
about: حمص ساخن بالخل والمخلل، ينادي عليه الباعة في بسطات رمضان بجدة.
course: side
labels: [classic, ramadan]
serves: 4
minutes: {prep: 10, cook: 10}
picture: beans yellow
steps:
- do: نسخن الحمص في الماء مع الملح 10 دقائق.
  add: [cooked-chickpea 600 g, water 1.5 cup, salt 0.5 tsp]
  timer: 10
  skill: [simmer]
  cue: يلين جدًا.
- do: نغرفه في أكواب مع قليل من مائه، ونضيف الخل والكمون والشطة.
  add: [vinegar 3 tbsp, cumin 2 tsp, chili-powder 0.5 tsp]
- do: نزينه بالخيار المخلل والشمندر.
  add: [pickled-cucumber 3 (مفروم), beet 1 (مسلوق ومفروم)]
