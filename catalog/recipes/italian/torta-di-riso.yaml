title: كيكة الأرز بالحليب من بولونيا
aliases: [أرز بالحليب إيطالي بالفرن, Torta di Riso]
about: تُخبز في بولونيا لأعياد الأحياء، وتُقطع معينات صغيرة.
course: sweet
serves: 10
minutes: {prep: 15, cook: 80, wait: 270}
equipment: [فرن, صينية مستطيلة]
picture: tray-sweet golden diamond
steps:
- do: نطهو الأرز في الحليب مع بشر الليمون في قدر مكشوف على نار هادئة 30 دقيقة، ونحرك بين حين وآخر.
  add: [arborio-rice 180 g, milk 1 l or oat-milk, lemon-zest 2 tsp]
  timer: 30
  skill: [simmer]
  cue: يطرى ويتشرب معظم الحليب.
- do: نقلّب فيه السكر ونتركه يفتر 30 دقيقة.
  add: [sugar 190 g]
  wait: 30
- do: نخلط معه البيض واللوز والفواكه المسكرة، ونصبه في صينية مبطنة بورق الزبدة.
  add: [egg 4 (مخفوق), almond 90 g optional (مفروم), candied-fruit 70 g, baking-paper 1]
  skill: [mix-batter]
- do: نخبزه في فرن مسخّن مسبقًا على 175 درجة 50 دقيقة.
  timer: 50
  skill: [bake]
  cue: يتحمر الوجه ويتماسك الوسط.
- do: نبرّده 4 ساعات ثم نقطعه.
  wait: 240
  skill: [set]
