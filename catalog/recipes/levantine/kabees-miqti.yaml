title: كبيس المقتي
aliases: [مخلل فقوس, مخلل قتة, Pickled Armenian Cucumber]
about: قثاء رفيع يبقى مقرمشًا بعد التخليل، وهو مخلل السندويش اللبناني.
course: side
labels: [classic]
serves: 16
minutes: {prep: 15, wait: 10080}
equipment: [مرطبان معقم]
picture: pickles green finger
steps:
- do: نغسل القثاء ونثقبه، ونرصّه واقفًا مع الثوم والفلفل الحار وورق العنب.
  add: [armenian-cucumber 1 kg (صغير), garlic 5, green-chili 2, vine-leaf 4]
- do: نذيب الملح والسكر في الماء والخل، ونغمره تمامًا.
  add: [salt 3 tbsp, sugar 1 tsp, water 3 cup, vinegar 1 cup]
- do: نتركه في مكان معتدل 7 أيام حتى يصفرّ، وننفّس الغطاء كل يوم، ثم نحفظه في الثلاجة. نرميه إن ظهر عفن أو لزوجة.
  wait: 10080
  skill: [ferment]
