title: مرق حامض
aliases: [مرق حامض تعزي, مرق بالحمر, Yemeni Sour Broth]
about: مرق دجاج محمّض بالحُمَر يُصب حول العصيد في تعز والحجرية.
course: soup
serves: 4
minutes: {prep: 15, cook: 65}
picture: soup orange
steps:
- do: نحمّر الدجاج والبصل في الزيت 10 دقائق.
  add: [chicken-pieces 700 g, onion 2 (مفروم), vegetable-oil 2 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر البصل.
- do: نضيف الثوم والحوائج والحلبة والشطة والملح والماء، ونطهو مغطى 45 دقيقة.
  add: [garlic 5, hawaij 2 tsp, fenugreek 1 tsp, chili-powder 0.5 tsp, salt 1.75 tsp, water 1.5 l]
  timer: 45
  skill: [simmer]
  cue: ينفصل الدجاج عن العظم.
- do: نضيف التمر الهندي ومعجون الطماطم ونغلي 10 دقائق.
  add: [tamarind 35 g (منقوع ومصفى), tomato-paste 1 tbsp]
  timer: 10
  skill: [simmer]
  cue: يثخن المرق قليلًا.
