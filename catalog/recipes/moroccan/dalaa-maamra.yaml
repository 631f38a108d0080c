title: الضلعة المعمّرة المغربية
aliases: [ضلعة محشية بالأرز والفاكية, Moroccan Stuffed Lamb Breast]
about: جانب من أضلاع الخروف يُفتح فيه جيب للأرز والفواكه الجافة، ويُقدَّم في الولائم.
course: main
labels: [guests]
serves: 6
minutes: {prep: 45, cook: 212}
equipment: [فرن]
picture: roast brown
steps:
- do: نسلق الأرز في ماء وفير 12 دقيقة ونصفيه.
  group: للحشوة
  add: [rice 200 g, water]
  timer: 12
  skill: [boil]
  cue: يبقى قلب الحبة متماسكًا.
- do: نخلطه بالزبيب والمشمش المجفف واللوز والقرفة والملح.
  add: [raisin 70 g, dried-apricot 70 g (مقطع), almond 60 g optional (محمص), cinnamon 1 tsp, salt 0.5 tsp]
- do: نفتح جيبًا بين اللحم والعظام، ونملؤه بالحشوة ونخيطه بالخيط.
  group: للضلعة
  add: [lamb-ribs 2 kg (قطعة واحدة), twine]
  skill: [stuff-whole]
- do: ندهنها بالزبدة والثوم والبهارات والملح، ونضعها في صينية فوق البصل والماء ونغلقها بورق الألمنيوم.
  add: [butter 50 g or olive-oil, garlic 4, ground-ginger 2 tsp, ras-el-hanout 2 tsp, saffron pinch, salt 2 tsp, onion 2 (حلقات), water 300 ml, foil 2]
- do: نشويها في فرن مسخَّن إلى 160 درجة 3 ساعات.
  timer: 180
  skill: [sealed-roast]
  cue: ينفصل اللحم عن العظم.
- do: نكشفها ونحمّرها على 220 درجة 20 دقيقة، ثم ننزع الخيط.
  timer: 20
  cue: يذهّب وجهها.
