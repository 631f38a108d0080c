title: توروني نوغا اللوز
aliases: [نوجا إيطالية بالعسل, Torrone]
about: نوغا العسل التي تقيم لها مدينة كريمونا مهرجانًا كل خريف.
course: sweet
serves: 14
minutes: {prep: 30, cook: 35, wait: 480}
equipment: [فرن, عجّانة, ميزان حرارة للسكر]
picture: sweet-bites white square
steps:
- do: نحمّص اللوز والفستق الحلبي في فرن مسخّن مسبقًا على 160 درجة 12 دقيقة ونبقيهما دافئين.
  add: [almond 300 g, pistachio 80 g]
  timer: 12
  skill: [toast]
  cue: تفوح رائحتهما.
- do: نخفق البياض حتى يتماسك، ونغلي العسل حتى 122 درجة ونصبه عليه خيطًا والخفق مستمر.
  add: [egg-white 2, honey 200 g]
  skill: [cooked-meringue]
  cue: ينتفخ الخليط ويلمع.
- do: نغلي السكر والماء حتى 148 درجة، ونصبه بحذر على جدار الوعاء ونواصل الخفق حتى يثقل جدًا.
  add: [sugar 280 g, water 80 ml]
  skill: [sugar-stages]
  cue: تتصلب نقطة منه في ماء بارد.
- do: نقلّب فيه المكسرات وبشر البرتقال، ونكبسه بسمك 2 سم بين ورقتي زبدة مرشوشتين بالنشا.
  add: [orange-zest 2 tsp, baking-paper 2, cornstarch 2 tbsp]
- do: نتركه في مكان جاف 8 ساعات ثم نقطعه.
  wait: 480
