title: برياني عراقي
aliases: [برياني بغدادي, تمن برياني, Iraqi Biryani]
about: برياني غير حار تُقلى حشوته قطعة قطعة، من بطاطس وشعيرية ولوز وكشمش.
course: main
serves: 6
minutes: {prep: 35, cook: 85}
picture: rice-platter brown
steps:
- do: نسلق الدجاج مع البصل والهيل والملح في ماء يغمره 40 دقيقة، ثم نقطّع لحمه ونصفي مرقه.
  add: [chicken 1.2 kg, onion 1, cardamom 5, salt 1 tsp]
  timer: 40
  cue: ينفصل عن العظم.
- do: نقلّب الأرز المغسول مع الزيت والبهارات والملح، ونضيف من المرق ما يعلوه بسنتيمتر ونصف، ونغطيه بعد الغليان على نار هادئة 20 دقيقة.
  add: [basmati-rice 3 cup, vegetable-oil 2 tbsp, biryani-spice 1.5 tbsp, salt 1.5 tsp]
  timer: 20
  skill: [absorb-rice]
  cue: تتفلفل الحبات.
- do: نقلي البطاطس والجزر في الزيت 12 دقيقة، ونضيف في آخرها الدجاج واللوز والزبيب ثم نرفعها.
  add: [potato 2 (مكعبات), carrot 1 (مكعبات), vegetable-oil 5 tbsp, almond 60 g optional, raisin 60 g]
  timer: 12
  cue: تلين الخضار وتصير ذهبية.
- do: نحمّر الشعيرية في المقلاة نفسها، ونضيف البازلاء والماء ونغطيها على نار هادئة 7 دقائق. إن تركنا الشعيرية صفّينا البازلاء من مائها.
  add: [vermicelli 100 g optional, green-pea 150 g, water 1 cup]
  timer: 7
  cue: يجف الماء.
- do: نخلط نصف الحشوة بالأرز ونغرفه، ونغطيه بباقيها.
