title: بيتزوكيري بالحنطة السوداء
aliases: [باستا الحنطة السوداء بالملفوف, Pizzoccheri]
about: شرائط داكنة من وادي فالتيلينا في الألب، تُغمر بالجبن وزبدة الثوم.
course: main
serves: 5
minutes: {prep: 45, cook: 25, wait: 30}
equipment: [نشّابة]
picture: short-pasta brown
steps:
- do: نعجن دقيق الحنطة السوداء والدقيق والماء حتى تتماسك العجينة، ونغطيها 30 دقيقة.
  add: [buckwheat-flour 320 g, flour 80 g, water 230 ml]
  wait: 30
  skill: [knead]
- do: نفردها بسمك 2 مم ونقطعها شرائط طولها 7 سم وعرضها 1 سم.
  skill: [fresh-pasta, roll-dough]
- do: نسلق البطاطس والملفوف في ماء مغلي مملح 5 دقائق.
  add: [potato 250 g (مكعبات), cabbage 250 g (مقطع), salt]
  timer: 5
  skill: [boil]
  cue: يذبل الملفوف.
- do: نضيف الشرائط ونسلق 10 دقائق، ثم ننشل الكل إلى طبق ساخن طبقات مع الإمنتال والبارميزان.
  add: [emmental 220 g (شرائح رقيقة), parmesan 80 g]
  timer: 10
  skill: [boil-pasta, layer]
  cue: تنضج الشرائط والبطاطس.
- do: نحمّر الثوم في الزبدة على نار متوسطة 3 دقائق، ونصبها على الوجه دون تقليب.
  add: [garlic 3 (مدقوق), butter 90 g]
  timer: 3
  skill: [tasha]
  cue: تصير الزبدة بلون البندق.
