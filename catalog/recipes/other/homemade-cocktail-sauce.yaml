title: صوص الكوكتيل
aliases: [صوص كوكتيل, صلصة الكوكتيل, كوكتيل صوص, صوص كوكتيل الجمبري, صوص ماري روز, Cocktail Sauce, Marie Rose Sauce]
about: صوص وردي ناعم فيه لسعة خفيفة، يُغمس فيه الروبيان والبطاطس ويُدهن به الساندويتش.
course: sauce
serves: 6
minutes: {prep: 5, wait: 15}
picture: sauce pink
steps:
- do: نخفق المايونيز مع الكاتشب حتى يتوحد اللون.
  add: [mayonnaise 150 g or vegan-mayonnaise, ketchup 3 tbsp]
  skill: [whisk]
- do: نضيف عصير الليمون وصلصة ورشستر والبابريكا، ثم الصلصة الحارة قطرة بعد قطرة ونحن نتذوق.
  add: [lemon-juice 2 tsp, worcestershire-sauce 1 tsp optional, paprika 0.25 tsp, hot-sauce 0.5 tsp optional]
- do: نغطيه ونبرّده 15 دقيقة قبل التقديم. يبقى في الثلاجة 5 أيام.
  wait: 15
