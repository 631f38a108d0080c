title: آش رشته
aliases: [اش رشته, شوربة آش إيرانية, Ash Reshteh]
about: حساء كثيف من الأعشاب والبقول والرشتة، يُطبخ في النوروز ولوداع المسافر.
course: soup
serves: 6
minutes: {prep: 25, cook: 80}
picture: noodle-soup green
steps:
- do: نحمّر البصل في الزيت 18 دقيقة، ونضيف الثوم والكركم والنعناع في آخرها، ونرفع نصفه للزينة.
  add: [onion 3 (شرائح رقيقة), vegetable-oil 6 tbsp, garlic 4, turmeric 1 tsp, dried-mint 2 tbsp]
  timer: 18
  cue: يصير ذهبيًا غامقًا.
- do: نضيف العدس والماء والسبانخ والبقدونس والكزبرة الخضراء والبصل الأخضر، ونغطيها بعد الغليان على نار هادئة 45 دقيقة.
  add: [brown-lentil 120 g, water 2.25 l, spinach 300 g, parsley 1, cilantro 1, green-onion 6]
  timer: 45
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نضيف الحمص والفاصوليا والرشتة والملح ونحرّك 15 دقيقة، ونزيد ماء مغليًا إن ثقل الحساء.
  add: [cooked-chickpea 200 g, cooked-kidney-bean 200 g, rechta 180 g or rice-noodle, salt 2.5 tsp]
  timer: 15
  cue: تلين الرشتة ويثخن الحساء.
- do: نزيّنه بالبصل وبالكريمة الحامضة.
  add: [sour-cream 120 g optional]
