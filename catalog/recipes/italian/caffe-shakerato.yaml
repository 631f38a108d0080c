title: قهوة شيكراتو المثلجة
aliases: [إسبريسو مثلج مخفوق, Caffe Shakerato]
about: رغوتها من رجّ الإسبريسو الساخن مع الثلج، بلا حليب.
course: drink
serves: 2
minutes: {prep: 5}
equipment: [برطمان محكم يتحمل الحرارة]
picture: cold-drink brown
steps:
- do: نذيب السكر في الإسبريسو الطازج.
  add: [sugar 3 tsp, espresso 120 ml]
- do: نصبه على الثلج في البرطمان ونرجّه بقوة حتى يرغي، ثم نصفيه في كؤوس باردة.
  add: [ice 10]
