title: كاري ياباني
aliases: [كاري رايسو, أرز بالكاري الياباني, Japanese Curry]
about: كاري كثيف مائل إلى الحلاوة، دخل اليابان مع البحّارة البريطانيين.
course: main
serves: 4
minutes: {prep: 15, cook: 35}
picture: curry brown
steps:
- do: نحمّر الدجاج والبصل في الزيت 8 دقائق.
  add: [chicken-thigh 500 g (مكعبات بلا عظم), onion 2 (فصوص), vegetable-oil 1 tbsp]
  timer: 8
  skill: [brown]
  cue: يصير البصل ذهبيًا.
- do: نضيف الجزر والبطاطس والتفاح والماء، ونطهو مغطى على نار هادئة 20 دقيقة.
  add: [carrot 2 (قطع), potato 2 (قطع), apple 0.5 (مبشور), water 750 ml]
  timer: 20
  skill: [stew]
  cue: تلين البطاطس والدجاج ناضج من الداخل.
- do: نذيب فيه مكعبات الكاري الياباني ونحرّك على نار هادئة 5 دقائق.
  add: [curry-roux 100 g]
  timer: 5
  cue: تثخن الصلصة.
- do: نغرفه بجانب الأرز المطبوخ.
  add: [cooked-rice 700 g optional]
