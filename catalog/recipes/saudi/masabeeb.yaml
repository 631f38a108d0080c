title: مصابيب
aliases: [مراصيع, مراقيش, Masabeeb]
about: أقراص بر صغيرة تُصب على الصاج في نجد، وتُؤكل بالسمن والعسل.
course: breakfast
labels: [classic]
serves: 4
minutes: {prep: 10, cook: 20, wait: 30}
picture: pancakes golden disc
steps:
- do: نخفق الدقيق والخميرة والسكر والملح وحبة البركة مع البيض والحليب والماء.
  add: [whole-wheat-flour 250 g, yeast 1 tsp, sugar 1 tbsp, salt 0.5 tsp, nigella 1 tsp, egg 1 optional, milk 1 cup or oat-milk, water 180 ml]
  skill: [mix-batter]
- do: نغطيه 30 دقيقة.
  wait: 30
- do: نصب أقراصًا صغيرة في مقلاة غير لاصقة، ونطهوها على نار متوسطة دقيقتين لكل وجه.
  timer: 2
  skill: [pan-fry]
  cue: تظهر الثقوب وتتحمر.
- do: نصب عليها السمن والعسل.
  add: [ghee 2 tbsp optional, honey 4 tbsp]
