title: كالينطي طنجة
aliases: [كاليينتي, كاران وجدة, كرنتيكا, قرنطيطة, كرنطيطة, Kalinte, Karantika]
about: فطيرة رخوة من دقيق الحمص تُباع ساخنة في شوارع طنجة، واسمها من الكلمة الإسبانية بمعنى ساخن.
course: side
serves: 6
minutes: {prep: 10, cook: 40, wait: 60}
equipment: [فرن, صينية]
picture: tray-bake golden
steps:
- do: نخفق دقيق الحمص مع الماء والزيت والملح، ونتركه ساعة.
  add: [chickpea-flour 250 g, water 900 ml, vegetable-oil 80 ml, salt 1.5 tsp]
  wait: 60
  skill: [whisk]
- do: نخفق فيه البيض ونصبه في الصينية، ونخبزه في فرن مسخَّن إلى 220 درجة 40 دقيقة.
  add: [egg 2 optional]
  timer: 40
  skill: [bake]
  cue: تظهر بقع بنية ويتماسك وسطه طريًا.
- do: نقطعه ساخنًا ونرشه بالكمون والشطة.
  add: [cumin 2 tsp, chili-powder 0.5 tsp]
