title: كبيس اللفت
aliases: [مخلل لفت شامي, لفت بالشمندر, Lebanese Pickled Turnips]
about: أصابع لفت يصبغها الشمندر، ترافق الفلافل والشاورما.
course: side
serves: 16
minutes: {prep: 15, wait: 7200}
equipment: [مرطبان معقم]
picture: pickles pink finger
steps:
- do: نذيب الملح في الماء ونضيف الخل.
  add: [salt 3 tbsp, water 3 cup, vinegar 1 cup]
- do: نقطّع اللفت والشمندر أصابع، ونرصّهما في المرطبان مع الثوم.
  add: [turnip 1 kg, beet 1, garlic 3]
  skill: [chop]
- do: نغمرها بالمحلول تمامًا ونتركها في مكان معتدل 5 أيام، ثم نحفظها في الثلاجة.
  wait: 7200
  skill: [quick-pickle]
