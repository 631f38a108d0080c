title: كبيس اللفت
aliases: [مخلل لفت شامي, لفت بالشمندر, Lebanese Pickled Turnips]
about: أصابع لفت يصبغها الشمندر، ترافق الفلافل والشاورما.
course: side
labels: [classic]
serves: 16
minutes: {prep: 15, wait: 7200}
equipment: [مرطبان معقم]
picture: pickles pink finger
steps:
- do: نذيب الملح في الماء ونضيف الخل.
  add: [salt 3 tbsp, water 3 cup, vinegar 1 cup]
- do: نقشّر اللفت والشمندر ونقطّعهما أصابع، ونرصّهما في المرطبان مع الثوم.
  add: [turnip 1 kg, beet 1, garlic 3]
  skill: [chop]
- do: نغمرها بالمحلول تمامًا ونتركها في مكان معتدل 5 أيام، وننفّس الغطاء كل يوم، ثم نحفظها في الثلاجة. نرميها إن ظهر عفن أو لزوجة.
  wait: 7200
  skill: [ferment]
