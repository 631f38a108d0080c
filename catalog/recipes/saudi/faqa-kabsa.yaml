title: كبسة فقع
aliases: [كبسة الكمأة, مجبوس فقع, Desert Truffle Kabsa]
about: تُطبخ في آخر الشتاء حين يظهر الفقع في الصحراء بعد أمطار الوسم.
course: main
serves: 4
minutes: {prep: 30, cook: 50}
picture: rice-platter yellow
steps:
- do: نفرك الكمأة ونقشرها ونقطعها، ونسلقها في ماء يغمرها 10 دقائق ثم نشطفها.
  add: [desert-truffle 600 g, water]
  timer: 10
  skill: [blanch]
  cue: لا يبقى فيها رمل.
- do: نشوّح البصل في السمن 8 دقائق.
  add: [onion 2 (مفروم), ghee 4 tbsp or vegetable-oil]
  timer: 8
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف الكمأة والطماطم والبهارات واللومي ونقلب 8 دقائق.
  add: [tomato 1 (مبشورة), kabsa-spice 2 tsp, turmeric 0.5 tsp, dried-lime 1]
  timer: 8
  skill: [saute]
  cue: تتغلف بالكشنة.
- do: نضيف الأرز المغسول والمرق والملح، ونغطيه على نار هادئة 22 دقيقة.
  add: [basmati-rice 450 g, meat-stock 800 ml, salt 2 tsp]
  timer: 22
  skill: [absorb-rice]
  cue: يتفلفل الأرز.
