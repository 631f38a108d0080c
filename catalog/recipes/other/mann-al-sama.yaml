title: من السما
aliases: [المن والسلوى, حلاوة من السما, Mann al-Sama]
about: حلوى السليمانية البيضاء، أصلها من المنّ الذي يُجمع عن شجر البلوط، وتُصنع في البيوت بشراب الجلوكوز.
course: sweet
serves: 16
minutes: {prep: 40, cook: 25, wait: 240}
equipment: [خفاقة كهربائية, ميزان حرارة للسكر]
picture: sweet-bites white disc
steps:
- do: نغلي السكر والجلوكوز والماء دون تحريك نحو 15 دقيقة.
  add: [sugar 400 g, glucose-syrup 250 g, water 100 ml]
  timer: 15
  skill: [sugar-stages]
  cue: يبلغ 138 درجة، وتتصلب قطرة منه في الماء البارد.
- do: نخفق بياض البيض حتى يقف، ونصب عليه القطر خيطًا رفيعًا والخفاقة تدور حتى يثقل جدًا.
  add: [egg-white 2]
  skill: [cooked-meringue]
  cue: يصير أبيض لامعًا مطاطًا.
- do: نقلّب فيه الهيل والفستق والجوز.
  add: [ground-cardamom 2 tsp, pistachio 100 g or pumpkin-seed, walnut 100 g optional]
- do: حين يفتر نشكّله أقراصًا فوق النشا ونغلّفها به، ونتركها 4 ساعات لتتماسك.
  add: [cornstarch 100 g]
  wait: 240
