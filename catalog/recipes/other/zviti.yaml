title: زفيطي
aliases: [سلاطة مهراس, زفيطي بوسعادي, Zviti]
about: أكلة بوسعادة الحارة، تُدق فيها الكسرة مع الفلفل وتُؤكل من المهراس نفسه.
course: main
serves: 4
minutes: {prep: 25, cook: 30}
equipment: [مهراس كبير]
picture: dip red
steps:
- do: نجمع السميد والملح والزيت بالماء، ونبسطه قرصين رقيقين.
  add: [semolina 300 g, salt 1 tsp, olive-oil 2 tbsp, water 160 ml]
- do: نخبز كل قرص في مقلاة حامية 4 دقائق لكل وجه ونفتّه.
  timer: 4
  skill: [griddle]
  cue: يتحمر وينضج وسطه.
- do: نسلق الطماطم والفلفل في الماء 12 دقيقة ونقشّر الطماطم.
  add: [tomato 4, green-chili 5, water 2 cup]
  timer: 12
  cue: يلين الفلفل.
- do: ندق الثوم والكزبرة الخضراء والملح، ثم الفلفل والطماطم، ثم الفتات مع ما يطرّيه من ماء السلق.
  add: [garlic 4, cilantro 0.5, salt 0.5 tsp]
  skill: [pound]
- do: نقدّمه ساخنًا مع زيت الزيتون والزيتون.
  add: [olive-oil 3 tbsp, green-olive 10 (بلا نوى)]
