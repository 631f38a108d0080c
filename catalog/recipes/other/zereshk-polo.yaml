title: زرشك بلو بالدجاج
aliases: [زرشك پلو, أرز بالزرشك, Zereshk Polo]
about: أرز الأعراس الإيرانية، تعلوه حبات الزرشك الحمراء الحامضة.
course: main
serves: 4
minutes: {prep: 20, cook: 80}
picture: rice-platter yellow
steps:
- do: نحمّر الدجاج والبصل في الزيت مع الكركم 10 دقائق.
  add: [chicken-thigh 1 kg, onion 1 (شرائح), vegetable-oil 2 tbsp, turmeric 0.5 tsp]
  timer: 10
  cue: يصير ذهبيًا.
- do: نضيف معجون الطماطم والماء وعصير الليمون والملح، ونغطيه على نار هادئة 45 دقيقة.
  add: [tomato-paste 2 tbsp, water 1.5 cup, lemon-juice 2 tbsp, salt 1.25 tsp]
  timer: 45
  skill: [stew]
  cue: ينفصل عن العظم.
- do: نغلي الأرز المغسول مع الماء والزيت والملح، ثم نغطيه على نار هادئة 22 دقيقة.
  add: [basmati-rice 2 cup, water 3 cup, vegetable-oil 2 tbsp, salt 1.25 tsp]
  timer: 22
  skill: [absorb-rice]
  cue: تتفلفل الحبات.
- do: نقلّب الزرشك المغسول مع الزيت والسكر والزعفران والماء على نار هادئة دقيقتين.
  add: [barberry 50 g, vegetable-oil 1 tbsp, sugar 1 tbsp, saffron 0.25 tsp, water 3 tbsp]
  timer: 2
  cue: ينتفخ ويبقى أحمر.
- do: نخلطه بمغرفة من الأرز وننثره على الباقي، ونقدّمه مع الدجاج.
