title: باذنجان مقلي بنغالي
aliases: [بيغون باجا, Begun Bhaja]
about: دوائر باذنجان بالكركم تُقلى في زيت الخردل، وتؤكل في أول الغداء البنغالي.
course: side
serves: 4
minutes: {prep: 10, cook: 20, wait: 15}
picture: vegetables brown disc
steps:
- do: نقطع الباذنجان دوائر سميكة ونشرّطها، ونفركها بالكركم والشطة والسكر والملح ونتركها 15 دقيقة.
  add: [eggplant 600 g, turmeric 1 tsp, chili-powder 0.5 tsp, sugar 0.5 tsp, salt 1 tsp]
  wait: 15
  skill: [marinate]
- do: ننفض ماءها ونمرر وجهيها على دقيق الأرز.
  add: [rice-flour 3 tbsp]
- do: نقليها في زيت الخردل على نار متوسطة 5 دقائق لكل وجه.
  add: [mustard-oil 6 tbsp]
  timer: 5
  skill: [pan-fry]
  cue: يسمرّ السطح ويطرى القلب.
