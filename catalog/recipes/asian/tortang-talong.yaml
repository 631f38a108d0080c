title: عجة الباذنجان الفلبينية
aliases: [تورتانغ تالونغ, Tortang Talong]
about: باذنجانة مشوية تُفرد بعنقها كالمروحة وتُقلى في البيض.
course: breakfast
serves: 2
minutes: {prep: 12, cook: 27}
equipment: [فرن]
picture: omelette golden oval
steps:
- do: نثقب الباذنجان ونضعه تحت شواية الفرن الحامية 15 دقيقة مع التقليب.
  add: [asian-eggplant 2 (طويل)]
  timer: 15
  skill: [broil]
  cue: يسود قشره ويلين.
- do: نقشره ونترك عنقه، ونفرده بالشوكة ونغمسه في البيض المخفوق بالملح.
  add: [egg 3, salt 0.5 tsp]
- do: نقليه في الزيت مع ما بقي من البيض 3 دقائق لكل وجه.
  add: [vegetable-oil 2 tbsp]
  timer: 3
  skill: [pan-fry]
  cue: يتحمر ويتماسك.
