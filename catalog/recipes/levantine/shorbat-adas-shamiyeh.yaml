title: شوربة العدس الشامية
aliases: [شوربة عدس مجروش, شوربة عدس سورية, Syrian Lentil Soup]
about: فاتحة إفطار رمضان في الشام، عدس مجروش مع حفنة أرز وكمون.
course: soup
labels: [classic, ramadan]
serves: 6
minutes: {prep: 10, cook: 42}
equipment: [خلاط]
picture: soup yellow
steps:
- do: نذبّل البصل في زيت الزيتون 6 دقائق.
  add: [onion 1 (مفروم), olive-oil 3 tbsp]
  timer: 6
  skill: [saute]
  cue: يصفرّ.
- do: نضيف العدس والأرز مغسولين والماء والكركم، وننزع الرغوة ونطهو على نار هادئة 30 دقيقة.
  add: [red-lentil 350 g, short-grain-rice 40 g, water 2 l, turmeric 0.5 tsp]
  timer: 30
  skill: [simmer, skim]
  cue: يتهرّى العدس.
- do: نطحنها مع الكمون والملح، ونعيدها إلى النار 3 دقائق.
  add: [cumin 2 tsp, salt 2 tsp]
  timer: 3
  skill: [blend]
  cue: تصير ملساء.
- do: نغرفها ونرشّها بالبقدونس والبابريكا، ونقدّمها مع الليمون.
  add: [parsley 2 tbsp optional (مفروم), paprika 0.5 tsp optional, lemon 1 optional (أرباع)]
