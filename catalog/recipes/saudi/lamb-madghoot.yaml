title: مضغوط لحم
aliases: [مضغوط غنم, كبسة لحم بقدر الضغط, Lamb Madghoot]
about: ينضج اللحم تحت الضغط أولًا، ثم يُضغط معه الأرز فيخرج أحمر رطبًا.
course: main
labels: [guests]
serves: 5
minutes: {prep: 15, cook: 65, wait: 25}
equipment: [قدر ضغط كبيرة]
picture: rice-platter red
steps:
- do: نقلّب البصل واللحم في الزيت في قدر الضغط مكشوفة على نار عالية 10 دقائق.
  add: [onion 2 (مفروم), bone-in-lamb 1 kg (قطع متوسطة), vegetable-oil 3 tbsp]
  timer: 10
  skill: [brown]
  cue: يأخذ اللحم لونًا بنيًا.
- do: نضيف الطماطم ومعجونها والثوم والزنجبيل وبهارات الكبسة واللومي والماء والملح.
  add: [tomato 3 (مطحونة), tomato-paste 3 tbsp, garlic 4 (مهروس), ginger 10 g (مبشور), kabsa-spice 1.5 tbsp, dried-lime 2 (مثقوب), water 850 ml (ساخن), salt 2.5 tsp]
- do: نحكم قدر الضغط، ومن صفيرها نطهو على نار هادئة 30 دقيقة.
  timer: 30
  skill: [pressure-cook]
  cue: يخرج البخار منتظمًا طوال المدة.
- do: نطفئ النار وننتظر 15 دقيقة، ولا نفتحها حتى يزول الضغط كله.
  wait: 15
  cue: يكاد اللحم ينفصل عن العظم.
- do: نضيف الأرز والفلفل الحار، ونزيد الماء أو ننقص المرق حتى يعلو الأرز بعرض إصبع، ولا نملأ القدر فوق نصفها. نغلقها ونطهو من الصفير 7 دقائق على نار هادئة.
  add: [parboiled-rice 550 g (مغسول), green-chili 2]
  timer: 7
  skill: [pressure-cook]
  cue: يثبت صوت الصمام.
- do: نطفئ النار ونتركها 10 دقائق، ونصرّف ما بقي من الضغط قبل فتحها، ثم نقلّب برفق.
  wait: 10
  cue: الأرز ناضج رطب.
