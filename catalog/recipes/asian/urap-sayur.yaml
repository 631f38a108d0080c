title: سلطة أوراب بجوز الهند
aliases: [أوراب, Urap Sayur]
about: خضار جاوية مسلوقة تتبيلتها جوز هند مبشور متبل.
course: salad
serves: 4
minutes: {prep: 20, cook: 12}
picture: salad green
steps:
- do: ندق الثوم والفلفل الأحمر وورق الليمون وسكر النخيل والملح، ونخلطها بجوز الهند.
  add: [garlic 2, red-chili 2, lime-leaf 2, palm-sugar 1 tbsp, salt 0.75 tsp, coconut 150 g (طازج مبشور)]
  skill: [pound]
- do: نقلّب الخليط في مقلاة جافة على نار هادئة 6 دقائق.
  timer: 6
  skill: [toast]
  cue: يفوح ويبقى رطبًا.
- do: نسلق اللوبيا الطويلة 5 دقائق، ومعها الملفوف والسبانخ في آخرها.
  add: [long-bean 180 g (قطع قصيرة), cabbage 180 g (شرائط), spinach 180 g]
  timer: 5
  skill: [blanch]
  cue: تلين وتبقى زاهية.
- do: نصفيها جيدًا ونقلّبها بجوز الهند عند التقديم.
