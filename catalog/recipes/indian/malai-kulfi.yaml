title: كولفي
aliases: [قلفي, آيس كريم هندي, Malai Kulfi]
about: مثلجات كثيفة لا تُخفق، تُصنع من حليب يُغلى حتى يبقى ثلثه.
course: sweet
serves: 6
minutes: {prep: 10, cook: 60, wait: 480}
equipment: [قوالب مثلجات]
picture: ice-cream cream
steps:
- do: نغلي الحليب في قدر واسعة دون غطاء على نار متوسطة هادئة 50 دقيقة، ونحرّك القاع كثيرًا ونعيد إليه ما يتجمع على الجوانب.
  add: [milk 1.5 l (كامل الدسم)]
  timer: 50
  skill: [reduce]
  cue: يبقى نحو ثلثه.
- do: نضيف الكريمة والسكر والهيل والزعفران والفستق، ونحرّك 7 دقائق.
  add: [whipping-cream 120 ml, sugar 100 g, ground-cardamom 0.5 tsp, saffron pinch, pistachio 35 g optional (مفروم)]
  timer: 7
  cue: يغطي الملعقة بطبقة سميكة.
- do: نبرّده ونصبه في القوالب ونغطيها، ونجمّدها 8 ساعات.
  wait: 480
  skill: [set]
- do: نغمس القالب في ماء فاتر لحظات ونسحب الكولفي.
