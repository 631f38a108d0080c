title: سو بوريك
aliases: [بوريك الماء, صو برك, Su Boregi]
about: بوريك تُسلق رقائقه قبل خبزها، فيأتي طري القلب مقرمش الوجه.
course: breakfast
serves: 8
minutes: {prep: 80, cook: 55, wait: 30}
equipment: [فرن, شوبك طويل]
picture: pie golden square
steps:
- do: نعجن الدقيق والبيض والماء والملح عجينة قاسية، ونقسمها عشر كرات نغطيها 30 دقيقة.
  add: [flour 500 g, egg 4, water 60 ml, salt 1 tsp]
  wait: 30
  skill: [knead]
- do: نفرد كل كرة على النشا رقيقة جدًا وأوسع من الصينية.
  add: [cornstarch 6 tbsp]
  skill: [fresh-pasta]
- do: نترك رقاقتين نيئتين، ونسلق الباقي واحدة واحدة دقيقة، ثم ننقلها إلى ماء بارد ونجففها.
  timer: 1
  cue: تلين وتطفو.
- do: نبدأ برقاقة نيئة ونرصّ المسلوقة وندهن كلًا منها بالزبدة، ونضع الجبن والبقدونس في الوسط، ونختم بالنيئة.
  add: [butter 200 g (مذابة), white-cheese 400 g, parsley 1]
  skill: [layer]
- do: ندهن الوجه بما بقي من الزبدة ونخبزه على 190 درجة 45 دقيقة.
  timer: 45
  cue: يتحمر وجهه وقاعه.
