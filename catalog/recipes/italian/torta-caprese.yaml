title: كيكة كابريزي بالشوكولاتة واللوز
aliases: [كيك شوكولاتة بدون دقيق, Torta Caprese]
about: كعكة جزيرة كابري، لا دقيق قمح فيها وقلبها رطب.
course: sweet
serves: 10
minutes: {prep: 25, cook: 45}
equipment: [فرن, مضرب كهربائي, قالب 24 سم]
picture: cake dark
steps:
- do: نذيب الشوكولاتة والزبدة على أهدأ نار 4 دقائق ونتركهما يفتران.
  add: [dark-chocolate 200 g, butter 170 g or vegan-butter]
  timer: 4
  skill: [melt]
  cue: يصير الخليط أملس.
- do: نخفق الصفار مع السكر، ونضيف الشوكولاتة ودقيق اللوز.
  add: [egg-yolk 4, sugar 150 g, almond-flour 220 g]
- do: نخفق البياض حتى يتماسك، ونقلّبه في الخليط برفق.
  add: [egg-white 4]
  skill: [whip-whites, fold]
- do: نصبه في قالب مبطن بورق الزبدة، ونخبزه في فرن مسخّن مسبقًا على 170 درجة 40 دقيقة، ونرشه باردًا بسكر البودرة.
  add: [powdered-sugar 1 tbsp, baking-paper 1]
  timer: 40
  skill: [bake]
  cue: يتشقق الوجه ويخرج العود بفتات رطب.
