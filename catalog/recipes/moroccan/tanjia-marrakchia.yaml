title: الطنجية المراكشية
aliases: [طنجية, بنت الرماد, Marrakesh Tanjia]
about: أكلة حرفيي مراكش، تُغلق جرّتها وتُدفن في رماد فرن الحمّام، والفرن الهادئ يقوم مقامه في البيت.
course: main
labels: [classic, guests]
serves: 5
minutes: {prep: 20, cook: 300, wait: 15}
equipment: [فرن, جرة طنجية أو قدر فخار]
picture: stew brown
steps:
- do: نخلط اللحم بالثوم والليمون المخلل والكمون والزعفران ورأس الحانوت والملح.
  add: [beef-shank 1.5 kg (قطع كبيرة بعظمها), garlic 10, preserved-lemon 1 (أرباع), cumin 1.5 tbsp, saffron pinch, ras-el-hanout 1 tsp, salt 1 tsp]
- do: نضع اللحم في الجرة مع السمن وزيت الزيتون والماء، ونهزّها ليختلط ما فيها.
  add: [smen 1 tbsp or olive-oil, olive-oil 4 tbsp, water 250 ml]
- do: نغلق الفوهة بورق الزبدة ثم ورق الألمنيوم ونربطها بالخيط، ونثقب الغطاء ثقبًا صغيرًا.
  add: [baking-paper 1, foil 1, twine]
- do: ندخل الجرة قائمة إلى فرن بارد ونضبطه على 150 درجة، ونتركها 5 ساعات دون فتح.
  timer: 300
  skill: [sealed-roast]
  cue: ينفصل اللحم عن العظم ويصير المرق لزجًا.
- do: نتركها تهدأ 15 دقيقة، ثم نفتحها بعيدًا عن الوجه ونسكبها في طبق عميق.
  wait: 15
