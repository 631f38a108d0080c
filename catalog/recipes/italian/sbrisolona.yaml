title: سبريزولونا
aliases: [كعكة الفتات باللوز, Sbrisolona]
about: كعكة مانتوفا الهشة، تُكسر باليد ولا تُقطع بسكين.
course: sweet
serves: 10
minutes: {prep: 15, cook: 35}
equipment: [فرن, قالب 28 سم]
picture: tart golden
steps:
- do: نخلط الدقيق ودقيق الذرة واللوز والسكر وبشر الليمون.
  add: [flour 200 g or gluten-free-flour, cornmeal 150 g (ناعم), almond 170 g (مجروش), sugar 160 g, lemon-zest 2 tsp]
- do: نفركها بالزبدة والصفار حتى تصير فتاتًا كبيرًا، وننثره في القالب دون كبس.
  add: [butter 190 g or vegan-butter (باردة), egg-yolk 2]
  skill: [rub-in]
- do: نخبزها في فرن مسخّن مسبقًا على 175 درجة 35 دقيقة، ونكسرها بعد أن تبرد.
  timer: 35
  skill: [bake]
  cue: يصير الفتات ذهبيًا.
