title: براونيز
aliases: [براوني, براونيز الشوكولاتة, Brownies]
about: مربعات شوكولاتة كثيفة بلا رافع، قشرتها اللامعة من خفق السكر بالبيض.
course: sweet
labels: [classic, kids]
serves: 12
minutes: {prep: 15, cook: 32, wait: 60}
equipment: [فرن, قالب مربع ضلعه 20 سم]
picture: tray-sweet dark square
steps:
- do: نذيب الشوكولاتة والزبدة على نار هادئة جدًا 4 دقائق.
  add: [dark-chocolate 200 g, butter 140 g or vegan-butter]
  timer: 4
  skill: [melt]
  cue: يمتزجان.
- do: نخفق البيض والسكر حتى يفتح اللون، ونضيف الشوكولاتة الفاترة.
  add: [egg 3, sugar 220 g]
- do: نقلّب فيه الدقيق والكاكاو والملح والجوز.
  add: [flour 90 g or gluten-free-flour, cocoa 25 g, salt 0.25 tsp, walnut 70 g optional]
- do: نخبزه في القالب المبطّن بورق زبدة في فرن مسخّن على 175 درجة 28 دقيقة.
  add: [baking-paper]
  timer: 28
  skill: [bake]
  cue: يتشقق الوجه ويخرج العود بفتات رطب.
- do: نتركه ساعة قبل التقطيع.
  wait: 60
