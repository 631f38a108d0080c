title: بايا حيدر آبادي
aliases: [كوارع هندية, شوربة بايا, Hyderabadi Paya]
about: مرق كوارع غنم بالفلفل الأسود، يُفطر عليه في صباحات الشتاء.
course: soup
serves: 4
minutes: {prep: 25, cook: 235}
picture: soup brown
steps:
- do: نغلي الكوارع في ماء وفير 10 دقائق، ثم نرمي الماء ونغسلها.
  add: [trotters 8 (كوارع غنم منظفة)]
  timer: 10
  skill: [blanch]
  cue: تخرج رغوتها.
- do: نشوّح البصل في الزيت 10 دقائق، ثم نضيف معجون الزنجبيل والثوم والبهارات والكوارع.
  add: [onion 2 (شرائح), vegetable-oil 3 tbsp, ginger-garlic-paste 2 tbsp, coriander 1 tbsp, turmeric 0.5 tsp, black-pepper 1.5 tsp, cardamom 4, cinnamon-stick 1]
  timer: 10
  skill: [saute]
  cue: يصير البصل ذهبيًا.
- do: نصب الماء مع الملح ونغطي على نار هادئة 210 دقائق.
  add: [water 2.5 l, salt 2 tsp]
  timer: 210
  skill: [simmer]
  cue: ينفصل اللحم عن العظم ويصير المرق لزجًا.
- do: نزيل الدهن الزائد، ونضيف الكزبرة الخضراء وعصير الليمون.
  add: [cilantro 20 g, lemon-juice 2 tbsp]
