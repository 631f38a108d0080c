title: فرنش توست
aliases: [توست فرنسي, توست بالبيض والحليب, French Toast]
about: يسميه الفرنسيون الخبز الضائع لأنه ينقذ الخبز البائت.
course: breakfast
labels: [classic, kids]
serves: 3
minutes: {prep: 10, cook: 12}
picture: pancakes golden triangle
steps:
- do: نخفق البيض والحليب والسكر والقرفة.
  add: [egg 3, milk 180 ml or rice-milk, sugar 1 tbsp, cinnamon 0.5 tsp]
  skill: [whisk]
- do: نغمس فيه التوست من وجهيه حتى يتشرب.
  add: [toast 6 (سميك) or gluten-free-bread]
- do: نحمّره في الزبدة على نار متوسطة 3 دقائق لكل وجه، ونقدّمه بالعسل.
  add: [butter 30 g or vegetable-oil, honey 2 tbsp optional]
  timer: 3
  skill: [pan-fry]
  cue: يصير ذهبيًا ويتماسك قلبه.
