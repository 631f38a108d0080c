title: مفطح
aliases: [المفطح, مفطح غنم, Mufattah]
about: ظهر الذبيحة كاملًا فوق الأرز، وهو أعلى ما يُكرم به الضيف في السعودية.
course: main
labels: [classic, eid, guests]
serves: 10
minutes: {prep: 45, cook: 255}
equipment: [فرن كبير, قدر ولائم]
picture: rice-platter yellow
steps:
- do: ندعك اللحم بالبهارات والملح والزعفران.
  add: [bone-in-lamb 4 kg (ظهر خروف قطعة واحدة), kabsa-spice 3 tbsp, salt 2 tbsp, saffron pinch]
- do: نضعه على البصل والطماطم والهيل واللومي والماء، ونسد القدر بورق الألمنيوم والغطاء، ونطهوه في فرن مسخَّن إلى 165 درجة 210 دقائق.
  add: [onion 4 (أرباع), tomato 4 (أرباع), cardamom 12, dried-lime 4, water 2.25 l, foil 4]
  timer: 210
  skill: [sealed-roast]
  cue: ينفصل اللحم عن العظم.
- do: نرفعه بحذر ونصفي المرق، ونصب منه على الأرز المغسول ما يعلوه بعقلة إصبع ونضيف الملح، وحين يغلي نغطيه على نار هادئة 28 دقيقة.
  add: [basmati-rice 1.25 kg, salt 1 tbsp]
  timer: 28
  skill: [absorb-rice]
  cue: يتفلفل.
- do: ندهن اللحم بالسمن ونحمّره على 240 درجة 12 دقيقة.
  add: [ghee 3 tbsp or vegetable-oil]
  timer: 12
  skill: [broil]
  cue: يتحمر الشحم.
- do: نضعه فوق الأرز ونزينه بالزبيب والصنوبر والبيض.
  add: [raisin 100 g, pine-nut 60 g optional, boiled-egg 5 optional]
