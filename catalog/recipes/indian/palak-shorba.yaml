title: شوربة السبانخ الهندية
aliases: [بالاك شوربا, Palak Shorba]
about: شوربة شتوية خضراء، يثخّنها قليل من دقيق الحمص المحمّص.
course: soup
serves: 4
minutes: {prep: 10, cook: 17}
equipment: [خلاط]
picture: soup green
steps:
- do: نشوّح الكمون والبصل والثوم والزنجبيل في السمن 6 دقائق، ونقلّب معها دقيق الحمص في آخرها.
  add: [cumin-seed 1 tsp, onion 1 (مفروم), garlic 4, ginger 10 g, ghee 1.5 tbsp or vegetable-oil, chickpea-flour 1.5 tbsp]
  timer: 6
  skill: [saute]
  cue: تفوح رائحة التحميص.
- do: نصب الماء تدريجيًا، وحين يغلي نضيف السبانخ والملح والفلفل الأسود ونطهو دون غطاء 6 دقائق.
  add: [water 3.5 cup, spinach 350 g, salt 1 tsp, black-pepper 0.5 tsp]
  timer: 6
  skill: [simmer]
  cue: تذبل وتبقى زاهية.
- do: نطحن الشوربة ناعمة، ونضيف عصير الليمون والكريمة عند التقديم.
  add: [lemon-juice 2 tsp, cooking-cream 2 tbsp optional]
  skill: [blend]
