title: بيتزا التوست
aliases: [توست بيتزا, بيتزا بخبز التوست, Pizza Toast]
about: بيتزا سريعة على شرائح التوست، لفطور الصغار أو عشائهم.
course: breakfast
labels: [kids]
serves: 3
minutes: {prep: 8, cook: 11}
equipment: [فرن]
picture: topped-bread red square
steps:
- do: نصفّ التوست في صينية ونحمّصه في فرن مسخّن على 200 درجة 3 دقائق كي لا يبتل.
  add: [toast 6 or gluten-free-bread]
  timer: 3
  skill: [toast]
  cue: يجف وجهه.
- do: نقلبه وندهنه بصلصة البيتزا، ونوزع الموزاريلا والفلفل الرومي والزيتون والأوريغانو.
  add: [pizza-sauce 6 tbsp, mozzarella 150 g or vegan-cheese (مبشورة), bell-pepper 0.5 (مفروم), black-olive 30 g (شرائح), oregano 0.5 tsp]
- do: نعيده إلى الفرن 8 دقائق ونقدمه فورًا.
  timer: 8
  skill: [bake]
  cue: يفور الوجه وتتحمر الأطراف.
