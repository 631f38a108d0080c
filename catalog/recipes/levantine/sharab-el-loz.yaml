title: شراب اللوز الحلبي
aliases: [شراب اللوز, Aleppo Almond Drink]
about: شراب أبيض يُقدَّم في حلب في حفلات الخطبة وعقد القران.
course: drink
serves: 6
minutes: {prep: 20, wait: 600}
equipment: [خلاط]
picture: cold-drink white
steps:
- do: ننقع اللوز في الماء في الثلاجة 8 ساعات ثم نقشّره.
  add: [almond 200 g, water]
  wait: 480
  skill: [soak]
- do: نطحنه في الخلاط مع الماء والسكر حتى ينعم.
  add: [water 3 cup, sugar 120 g]
  skill: [blend]
- do: نعصره بالشاش، ونضيف الحليب وماء الزهر ونبرّده ساعتين.
  add: [cheesecloth 1, milk 2 cup or water, orange-blossom-water 2 tsp]
  wait: 120
  skill: [drain]
