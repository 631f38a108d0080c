title: تشريب لحم عراقي
aliases: [تشريب أحمر, ثريد عراقي, Iraqi Tashreeb]
about: خبز تنور يتشرب مرق اللحم والحمص، وحموضته من نومي البصرة.
course: main
serves: 5
minutes: {prep: 15, cook: 120}
picture: fatteh red
steps:
- do: نحمّر اللحم في الزيت على نار عالية 8 دقائق.
  add: [bone-in-lamb 1.2 kg, vegetable-oil 2 tbsp]
  timer: 8
  skill: [brown]
  cue: يتحمر من كل جانب.
- do: نضيف البصل والثوم ومعجون الطماطم والبهارات واللومي والماء، ونغطيه على نار هادئة 85 دقيقة.
  add: [onion 3 (أرباع), garlic 5, tomato-paste 3 tbsp, mixed-spice 2 tsp, dried-lime 3 (مثقوب), water 2 l]
  timer: 85
  skill: [stew]
  cue: يلين اللحم.
- do: نضيف البطاطس والحمص والملح ونكمل 25 دقيقة.
  add: [potato 3 (أنصاف), cooked-chickpea 240 g, salt 2.5 tsp]
  timer: 25
  cue: تنضج البطاطس ويبقى المرق وفيرًا.
- do: نقطّع الخبز في صحن عميق ونسقيه بالمرق، ونضع فوقه اللحم والخضار.
  add: [tannour-bread 4 or gluten-free-bread 8]
