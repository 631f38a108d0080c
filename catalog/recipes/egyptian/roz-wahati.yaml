title: أرز واحاتي بالشبت
aliases: [رز الواحات الأحمر, Egyptian Oasis Rice]
about: أرز الداخلة والخارجة، يُطبخ في تقلية البصل والطماطم مع الشبت.
course: side
serves: 5
minutes: {prep: 10, cook: 40}
picture: rice-bowl red
steps:
- do: نحمّر البصل في الزيت 10 دقائق.
  add: [onion 2 (مفروم), vegetable-oil 3 tbsp]
  timer: 10
  skill: [saute]
  cue: يصير ذهبيًا غامقًا.
- do: نضيف الطماطم والشبت والملح والكمون، ونطبخها 7 دقائق.
  add: [tomato 3 (مبشورة), dill 0.5 (مفروم), salt 1.5 tsp, cumin 1 tsp]
  timer: 7
  cue: يجف ماؤها.
- do: نضيف الأرز المغسول والمرق الساخن، ونغطيه على نار هادئة 22 دقيقة.
  add: [short-grain-rice 2 cup, meat-stock 2.75 cup or water]
  timer: 22
  skill: [absorb-rice]
  cue: ينضج ويتشرب المرق.
