title: الرمان بماء الزهر
aliases: [رمان بالقرفة, Moroccan Pomegranate with Orange Blossom]
about: تحلية الخريف من الرمان السفري الحلو، تُقدَّم باردة في زبديات.
course: sweet
serves: 4
minutes: {prep: 15, wait: 30}
picture: fruit red
steps:
- do: نفرط الرمان وننقّيه من قشوره البيضاء.
  add: [pomegranate 3]
- do: نخلطه بعصير البرتقال وماء الزهر والسكر، ونبرّده 30 دقيقة.
  add: [orange-juice 100 ml, orange-blossom-water 2 tsp, sugar 1 tbsp]
  wait: 30
- do: نرشه بالقرفة عند التقديم.
  add: [cinnamon 0.25 tsp]
