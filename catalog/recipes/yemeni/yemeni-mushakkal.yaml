title: مشكل خضار يمني
aliases: [مشكل, طبيخ يمني, طبيخ, إيدام خضار, Yemeni Mushakkal]
about: طبيخ الخضار الذي يجاور الأرز كل يوم، وما يبقى منه يدخل في السلتة.
course: main
labels: [classic]
serves: 4
minutes: {prep: 20, cook: 42}
picture: vegetables orange
steps:
- do: نشوّح البصل في الزيت 6 دقائق.
  add: [onion 2 (مفروم), vegetable-oil 4 tbsp]
  timer: 6
  skill: [saute]
  cue: يصفر.
- do: نضيف البطاطس والجزر والثوم والحوائج ونقلب 5 دقائق.
  add: [potato 3 (أصابع), carrot 2 (أصابع), garlic 3, hawaij 1 tbsp]
  timer: 5
  skill: [saute]
  cue: تتغلف بالبهار.
- do: نضيف الكوسا والباذنجان والطماطم ومعجونها والملح والماء، ونغطي على نار هادئة 30 دقيقة.
  add: [zucchini 2 (مكعبات), eggplant 1 (مكعبات), tomato 3 (مفرومة), tomato-paste 1 tbsp, salt 1.5 tsp, water 1.5 cup]
  timer: 30
  skill: [stew]
  cue: تلين الخضار وتقل الصلصة.
- do: ننثر الكزبرة الخضراء.
  add: [cilantro 0.25]
