title: دولمة قرنون
aliases: [دولمة القرنون بالجلبانة, خرشوف محشي جزائري, Dolma Qarnoun]
about: قلوب خرشوف محشوة في مرق أبيض بالقرفة، من مطبخ مدينة الجزائر.
course: main
serves: 4
minutes: {prep: 30, cook: 55}
picture: stuffed green
steps:
- do: ننظف الخرشوف حتى قلوبه ونفركها بالليمون.
  add: [artichoke 8, lemon 1]
- do: نخلط اللحم بالأرز والبقدونس والقرفة والملح، ونحشو القلوب ونكوّر الباقي.
  add: [minced-lamb 350 g, short-grain-rice 2 tbsp (منقوع), parsley 0.5, cinnamon 0.5 tsp, salt 0.75 tsp]
  skill: [stuff]
- do: نشوّح البصل في الزيت مع الفلفل الأسود والملح 7 دقائق.
  add: [onion 1 (مبشور), olive-oil 3 tbsp, black-pepper 0.5 tsp, salt 0.75 tsp]
  timer: 7
  cue: يصير شفافًا.
- do: نضيف الماء والبازلاء ونرصّ القلوب والكريات، ونغطيها على نار هادئة 45 دقيقة.
  add: [water 2.5 cup, green-pea 300 g]
  timer: 45
  cue: يلين الخرشوف والأرز ولا أثر للون الوردي.
