title: مجبوس دجاج كويتي
aliases: [مچبوس دياي, مكبوس دجاج, Kuwaiti Machboos]
about: يتميز مجبوس الكويت بأرزه الفاتح المزعفر وبالحشو، وهو بصل ونخي مجروش وزبيب.
course: main
labels: [classic, guests]
serves: 4
minutes: {prep: 30, cook: 120, wait: 20}
picture: rice-platter yellow
steps:
- do: نسلق الدجاج في الماء مع الهيل والقرفة والقرنفل واللومي والملح ونرفع الرغوة، ثم نغطيه على نار هادئة 40 دقيقة.
  add: [chicken 1.2 kg (أنصاف), water 1.3 l, cardamom 6, cinnamon-stick 1, clove 4, dried-lime 1, salt 2.5 tsp]
  timer: 40
  skill: [boil, skim]
  cue: تخرج من الفخذ عصارة صافية.
- do: نغسل الأرز وننقعه 20 دقيقة، وننقع الزعفران في ماء الورد.
  add: [basmati-rice 500 g, saffron pinch, rose-water 2 tbsp]
  wait: 20
  skill: [soak]
- do: في أثناء سلق الدجاج نسلق الحمص المجروش في قدر آخر بماء وفير 40 دقيقة، ونصفيه.
  group: للحشو
  add: [chana-dal 0.33 cup (مغسول), water]
  timer: 40
  skill: [boil]
  cue: تُهرس الحبة بسهولة.
- do: نشوّح البصل في الزيت 12 دقيقة، ونضيف في آخرها الحمص والزبيب واللومي المطحون.
  add: [onion 3 (مفروم), vegetable-oil 2 tbsp, raisin 50 g, ground-dried-lime 1 tsp]
  timer: 12
  skill: [saute]
  cue: يصير البصل ذهبيًا.
- do: نرفع الدجاج ونصفي الأرز، ونصب عليه من المرق المصفى ما يعلوه بعقلة إصبع، ونطهوه مغطى على نار هادئة 20 دقيقة، ثم نرش الزعفران.
  timer: 20
  skill: [absorb-rice]
  cue: تتفلفل الحبات.
- do: ندهن الدجاج بالبهارات ونحمّره في الزيت 4 دقائق لكل وجه، ونقدمه مع الحشو فوق الأرز.
  group: للتحمير
  add: [gulf-spice 2 tsp, vegetable-oil 3 tbsp]
  timer: 4
  skill: [pan-fry]
  cue: يتحمر الجلد.
