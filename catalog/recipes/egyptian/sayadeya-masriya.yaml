title: صيادية بورسعيدي
aliases: [طاجن سمك صيادية, سمك بالتقلية, Port Said Sayadeya]
about: سمك يُخبز في تقلية بصل بنية بالكمون، على طريقة صيادي القناة.
course: main
serves: 4
minutes: {prep: 20, cook: 60}
equipment: [فرن, طاجن, خلاط]
picture: tagine brown
steps:
- do: نتبّل السمك بالثوم والكمون وعصير الليمون والملح، ونحفظه في الثلاجة.
  add: [sea-bass 1 kg (منظف ومقطع), garlic 5 (مهروس), cumin 2 tsp, lemon-juice 3 tbsp, salt 1 tsp]
  skill: [marinate]
- do: نقلّب البصل في الزيت على نار متوسطة 25 دقيقة.
  add: [onion 5 (شرائح), vegetable-oil 5 tbsp]
  timer: 25
  skill: [caramelise-onions]
  cue: يصير بنيًا غامقًا دون أن يحترق.
- do: نضيف معجون الطماطم والماء والشطة والملح ونغليها 10 دقائق، ثم نطحنها.
  add: [tomato-paste 2 tbsp, water 2 cup, chili-powder 0.5 tsp, salt 0.75 tsp]
  timer: 10
  cue: يذوب البصل.
- do: نصبها على السمك في الطاجن، ونخبزه في فرن مسخّن مسبقًا على 200 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: يبيضّ السمك ويفارق شوكه.
