title: شوربة لسان عصفور مصرية
aliases: [شوربة لسان العصفور بالمستكة, Egyptian Orzo Soup]
about: أول ما يُغرف على إفطار رمضان في مصر، مرق صاف بلسان عصفور محمّر.
course: soup
labels: [classic, ramadan, kids]
serves: 4
minutes: {prep: 5, cook: 18}
picture: soup golden
steps:
- do: نحمّر لسان العصفور في السمن على نار متوسطة 4 دقائق، ونذيب معه المستكة.
  add: [orzo 0.75 cup, ghee 1 tbsp or vegetable-oil, mastic 1]
  timer: 4
  skill: [toast]
  cue: يصير ذهبيًا متساويًا.
- do: نصب المرق الساخن ونضيف الملح والفلفل الأسود، ونغليه بهدوء 12 دقيقة.
  add: [chicken-stock 1.4 l, salt 1.25 tsp, black-pepper 0.25 tsp]
  timer: 12
  skill: [simmer]
  cue: تنتفخ الحبات وتلين.
- do: نضيف عصير الليمون ونقدّمها فورًا.
  add: [lemon-juice 1 tbsp]
