title: طاجين اللحم بالبرقوق
aliases: [اللحم بالبرقوق, طاجين القراصيا, Lamb Tagine with Prunes]
about: طبق الولائم المغربية الأشهر، يُعسَّل برقوقه وحده ثم يوضع فوق لحم مطبوخ بالزعفران.
course: main
labels: [classic, eid, guests]
serves: 5
minutes: {prep: 20, cook: 140}
picture: tagine brown
steps:
- do: نقلّب اللحم مع البصل والثوم والزيت والبهارات والملح في قدر على نار متوسطة 10 دقائق.
  add: [bone-in-lamb 1.2 kg, onion 2 (مبشور), garlic 3 (مهروس), vegetable-oil 4 tbsp, ground-ginger 2 tsp, turmeric 0.5 tsp, black-pepper 0.5 tsp, saffron pinch, cinnamon-stick 1, salt 1.5 tsp]
  timer: 10
  skill: [brown]
  cue: يتغير لون اللحم من كل جانب.
- do: نضيف الماء، ونغطي القدر ونطهو على نار هادئة 100 دقيقة.
  add: [water 600 ml]
  timer: 100
  skill: [stew]
  cue: ينفصل اللحم عن العظم.
- do: نضع البرقوق في قدر صغيرة مع الماء والعسل والقرفة والزبدة، ونطهوه على نار هادئة 20 دقيقة.
  add: [prune 300 g, water 250 ml, honey 3 tbsp, cinnamon 1 tsp, butter 20 g optional]
  timer: 20
  skill: [simmer]
  cue: ينتفخ البرقوق ويغلّفه شراب لامع.
- do: نكشف قدر اللحم ونغلي مرقها 10 دقائق.
  timer: 10
  skill: [reduce]
  cue: يثخن المرق.
- do: نغرف اللحم بمرقه، ونوزع فوقه البرقوق واللوز والسمسم.
  add: [almond 60 g optional (مقشر ومحمص), sesame 1 tbsp optional (محمص)]
