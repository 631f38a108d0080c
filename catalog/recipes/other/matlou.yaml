title: مطلوع جزائري
aliases: [خبز الطاجين, كسرة خميرة, Matlou]
about: خبز سميد إسفنجي يُخبز على طاجين الفخار لا في الفرن.
course: bread
serves: 6
minutes: {prep: 25, cook: 30, wait: 75}
picture: flatbread cream
steps:
- do: نعجن السميد والخميرة والسكر والملح، ونسقيه الماء الدافئ شيئًا فشيئًا حتى يصير طريًا جدًا.
  add: [fine-semolina 500 g, yeast 2 tsp, sugar 1 tsp, salt 1.5 tsp, water 370 ml]
  skill: [knead]
- do: نقسمه كرات ونغطيها 30 دقيقة.
  wait: 30
- do: نبسطها على قماش مرشوش بالسميد أقراصًا بسمك الإصبع، ونغطيها 45 دقيقة.
  add: [fine-semolina 2 tbsp]
  wait: 45
  skill: [proof]
- do: نخبزها في مقلاة ثقيلة على نار متوسطة 5 دقائق لكل وجه، ثم نمرر حوافها على المقلاة.
  timer: 5
  skill: [griddle]
  cue: تنتفخ وتتحمر وتخف.
