title: شريكاند
aliases: [شريخاند, زبادي محلى بالزعفران, Shrikhand]
about: زبادي مصفّى يُحلّى ويُعطّر بالزعفران، من حلويات غوجارات وماهاراشترا.
course: sweet
serves: 4
minutes: {prep: 15, wait: 420}
picture: pudding yellow
steps:
- do: نضع الزبادي في الشاش فوق مصفاة في الثلاجة 6 ساعات.
  add: [yogurt 1 kg (كامل الدسم), cheesecloth 1]
  wait: 360
  skill: [drain]
- do: نفرك الزعفران في الحليب الساخن، ونخفقه مع الزبادي والسكر البودرة والهيل حتى ينعم.
  add: [saffron pinch, milk 1 tbsp, powdered-sugar 100 g, ground-cardamom 0.5 tsp]
  skill: [whisk]
- do: نبرّده ساعة ونزينه بالفستق.
  add: [pistachio 20 g optional]
  wait: 60
