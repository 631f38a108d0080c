title: تورتا باسكوالينا بالسلق والبيض
aliases: [فطيرة السلق والريكوتا, Torta Pasqualina]
about: فطيرة الربيع في جنوة، تختبئ بيضات كاملة تحت رقائقها.
course: main
serves: 8
minutes: {prep: 60, cook: 65, wait: 60}
equipment: [فرن, قالب 26 سم]
picture: pie golden
steps:
- do: نعجن الدقيق والماء وزيت الزيتون والملح، ونقسم العجينة ست كرات ونغطيها ساعة.
  group: للعجين
  add: [bread-flour 400 g, water 220 ml, olive-oil 3 tbsp, salt 1 tsp]
  wait: 60
  skill: [knead]
- do: نذبّل البصل والسلق في زيت الزيتون على نار متوسطة 10 دقائق، ثم نعصرهما ونخلطهما بالريكوتا والبارميزان والبردقوش والملح.
  group: للحشوة
  add: [onion 1 (مفروم), chard 900 g (مفروم), olive-oil 2 tbsp, ricotta 400 g, parmesan 80 g, marjoram 1 tsp, salt 1 tsp]
  timer: 10
  cue: يلين السلق ويجف ماؤه.
- do: نمط نصف الكرات حتى تشفّ، وندهن القالب بزيت الزيتون ونبطنه بها، وندهن كل رقاقة.
  add: [olive-oil 4 tbsp]
  skill: [stretch-dough]
- do: نفرد الحشوة ونحفر فيها حفرًا نكسر فيها البيض. نغطيها ببقية الرقائق ممطوطة مدهونة بزيت الزيتون، ونبرم الحافة.
  add: [egg 6 optional]
  skill: [seal-pastry]
- do: نخبزها في فرن مسخّن مسبقًا على 180 درجة 55 دقيقة ونقدمها فاترة.
  timer: 55
  skill: [bake]
  cue: يصير الوجه ذهبيًا هشًا.
