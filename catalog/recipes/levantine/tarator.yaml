title: طرطور
aliases: [صلصة الطرطور, طراطور, صوص الطحينة, صلصة الطحينية, Tarator]
about: صلصة الطحينة الشامية للفلافل والسمك وشاورما اللحم.
course: sauce
serves: 6
minutes: {prep: 8}
picture: sauce cream
steps:
- do: ندق الثوم مع الملح.
  add: [garlic 2, salt 0.5 tsp]
  skill: [pound]
- do: نضيف الطحينة وعصير الليمون ونحرّك، فيتكتل الخليط أولًا.
  add: [tahini 150 g or sunflower-seed-butter, lemon-juice 5 tbsp]
- do: نضيف الماء البارد بالتدريج مع الخفق حتى يبيضّ ويسيل.
  add: [water 120 ml]
  skill: [whisk]
