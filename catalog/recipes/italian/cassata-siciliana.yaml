title: كاساتا صقلية
aliases: [كيكة الريكوتا وعجينة اللوز, Cassata Siciliana]
about: كعكة باليرمو المزخرفة، ويُقال إن اسمها من القصعة العربية.
course: sweet
serves: 10
minutes: {prep: 70, cook: 30, wait: 540}
equipment: [فرن, مضرب كهربائي, قالب مائل الجوانب]
picture: cake green
steps:
- do: نخفق البيض والسكر حتى يبلغ ثلاثة أمثال حجمه، ونقلّب فيه الدقيق برفق.
  group: للكيك
  add: [egg 4, sugar 120 g, flour 120 g or gluten-free-flour]
  skill: [fold]
- do: نصبه في قالب 24 سم مبطن بورق الزبدة، ونخبزه في فرن مسخّن مسبقًا على 175 درجة 28 دقيقة، ونقطعه باردًا ثلاث طبقات.
  add: [baking-paper 1]
  timer: 28
  skill: [bake]
  cue: يرتد عند لمسه.
- do: ننخل الريكوتا ونخلطها بسكر البودرة وحبيبات الشوكولاتة.
  group: للحشوة
  add: [ricotta 750 g (مصفاة), powdered-sugar 180 g, chocolate-chips 60 g optional]
- do: نلون عجينة اللوز بالملون ونفردها، ونبطن جوانب القالب بقطع منها ومن الكيك بالتناوب، والقاع بطبقة كيك.
  add: [marzipan 200 g, food-colouring (أخضر)]
  skill: [roll-dough, layer]
- do: نرش الكيك بعصير البرتقال، ونملؤه بالحشوة ونغطيه بطبقة أخرى، ونبرّده 8 ساعات.
  add: [orange-juice 80 ml]
  wait: 480
  skill: [set]
- do: نقلبه ونكسوه بسكر البودرة ممزوجًا بالماء، ونزينه بالفواكه المسكرة ونبرّده ساعة.
  group: للوجه
  add: [powdered-sugar 200 g, water 2.5 tbsp, candied-fruit 150 g]
  wait: 60
