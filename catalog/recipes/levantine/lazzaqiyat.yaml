title: لزاقيات
aliases: [لزاقيات بالسمن والسكر, Lazzaqiyat]
about: حلوى حوران وبادية الأردن، رقائق تُصب على الصاج وتُرص بالسمن والسكر.
course: sweet
serves: 6
minutes: {prep: 25, cook: 25, wait: 30}
equipment: [صاج]
picture: pancakes golden disc
steps:
- do: نخفق نوعي الدقيق والملح بالماء حتى يصير الخليط سائلًا أملس، ونريحه 30 دقيقة.
  add: [flour 200 g, whole-wheat-flour 100 g, salt 0.25 tsp, water 550 ml]
  wait: 30
  skill: [mix-batter]
- do: نصبّ مغرفة على صاج ساخن ونبسطها سريعًا رقيقة جدًا، ونخبزها دقيقتين ونكرر.
  timer: 2
  skill: [griddle]
  cue: تجف وتنفصل أطرافها.
- do: نسخّن السمن والحليب والسكر 3 دقائق.
  add: [ghee 100 g or vegan-butter, milk 200 ml or oat-milk, sugar 130 g]
  timer: 3
  skill: [melt]
  cue: يذوب السكر.
- do: نرصّ الرقائق ونسقي كل واحدة وننثر الجوز بينها، ونقطّعها دافئة.
  add: [walnut 80 g optional]
  skill: [layer]
