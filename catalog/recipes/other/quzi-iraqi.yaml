title: قوزي عراقي على التمن
aliases: [قوزي على تمن, قوزي عراقي, Iraqi Quzi]
about: كتف غنم يُكمر حتى يترك عظمه، ويُقدّم في المطاعم البغدادية على تمن تعلوه الشعيرية والكشمش.
course: main
labels: [guests]
serves: 6
minutes: {prep: 35, cook: 250}
equipment: [فرن, صينية عميقة]
picture: rice-platter yellow
steps:
- do: نفرك الكتف بالبهارات والكركم والملح، ونضعه في صينية مع البصل واللومي والهيل والماء.
  add: [lamb-shoulder 2 kg, mixed-spice 1 tbsp, turmeric 1 tsp, salt 2.5 tsp, onion 2 (أرباع), dried-lime 3, cardamom 6, water 2 cup]
- do: نحكم إغلاقها بطبقتين من ورق الألمنيوم ونكمرها في فرن مسخّن على 160 درجة 210 دقائق.
  add: [foil]
  timer: 210
  skill: [sealed-roast]
  cue: ينفصل اللحم عن العظم.
- do: نكشف الكتف ونسقيه من مرقه ونحمّره على 230 درجة 12 دقيقة.
  timer: 12
  cue: يتحمر الوجه.
- do: نغلي الماء مع السمن والملح والزعفران، ونضيف الأرز المغسول ونغطيه على نار هادئة 20 دقيقة.
  add: [water 4.5 cup, ghee 3 tbsp or vegetable-oil, salt 2 tsp, saffron pinch, basmati-rice 3 cup]
  timer: 20
  skill: [absorb-rice]
  cue: تتفلفل الحبات.
- do: نحمّر الشعيرية واللوز في الزيت، ونضيف الزبيب والماء ونغطيها على نار هادئة 6 دقائق. إن تركنا الشعيرية صفّينا ما بقي من الماء.
  add: [vermicelli 100 g optional, almond 60 g optional, vegetable-oil 2 tbsp, raisin 60 g, water 0.75 cup]
  timer: 6
  cue: يجف الماء وينتفخ الزبيب.
- do: نغرف الأرز وننثر عليه الحشوة ونضع الكتف فوقه.
