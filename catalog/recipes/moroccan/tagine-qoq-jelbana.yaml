title: طاجين القوق والجلبانة
aliases: [طاجين الخرشوف والبازلاء, اللحم بالقوق, Artichoke and Pea Tagine]
about: طاجين الربيع في المغرب، تُملأ فيه قلوب الخرشوف بحبات البازلاء عند التقديم.
course: main
labels: [classic]
serves: 4
minutes: {prep: 30, cook: 120}
picture: tagine green
steps:
- do: نقلّب اللحم مع البصل والثوم وزيت الزيتون والبهارات والملح على نار متوسطة 10 دقائق.
  add: [veal 800 g (قطع كبيرة), onion 1 (مفروم), garlic 3, olive-oil 4 tbsp, ground-ginger 1.5 tsp, turmeric 1 tsp, black-pepper 0.5 tsp, salt 1 tsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم قليلًا.
- do: نضيف الماء والكزبرة الخضراء، ونطهو اللحم مغطى على نار هادئة 75 دقيقة.
  add: [water 650 ml, cilantro 0.5 (مربوطة)]
  timer: 75
  skill: [stew]
  cue: يقارب اللحم النضج.
- do: نقشّر الخرشوف حتى قلبه وننزع زغبه، وندعكه بالليمون كي لا يسودّ.
  add: [artichoke 6, lemon 1]
- do: نضيف البازلاء والخرشوف، ونطهو 25 دقيقة تحت الغطاء.
  add: [green-pea 400 g]
  timer: 25
  cue: تلين قلوب الخرشوف.
- do: نرفع الكزبرة ونضيف الليمون المخلل، ونغلي المرق مكشوفًا 10 دقائق.
  add: [preserved-lemon 0.5 (شرائح)]
  timer: 10
  skill: [reduce]
  cue: يبقى مرق قليل كثيف.
