title: بقلاوة
aliases: [Baklava, بقلاوة بالفستق, بقلاوا]
about: رقائق مدهونة بالسمن تُحشى بالفستق الحلبي، وتُسقى ساخنة بقطر بارد فتبقى مقرمشة.
course: sweet
labels: [classic, eid, guests]
serves: 12
minutes: {prep: 40, cook: 55, wait: 240}
equipment: [فرن, صينية 33×23 سم, فرشاة]
picture: layered-pastry golden diamond
steps:
- do: نغلي السكر والماء وعصير الليمون 10 دقائق، ثم نضيف ماء الزهر ونترك القطر يبرد.
  group: للقطر
  add: [sugar 1.5 cup, water 1 cup, lemon-juice 1 tsp, orange-blossom-water 1 tbsp]
  timer: 10
  skill: [syrup]
  cue: يغلّف القطر ظهر الملعقة.
- do: نسخّن الفرن إلى 170 درجة، ونفرم الفستق خشنًا ونخلطه بالسكر.
  group: للبقلاوة
  add: [pistachio 300 g or walnut or pumpkin-seed, sugar 3 tbsp]
  skill: [chop]
- do: نرصّ نصف رقائق الفيلو في الصينية، وندهن كل رقاقة بالسمن، ونبقي الباقي تحت فوطة رطبة.
  add: [filo 450 g, ghee 220 g or vegan-butter (سائل)]
  skill: [filo]
- do: نوزّع الحشوة ونغطيها ببقية الرقائق مدهونة، ثم نقطّعها معيّنات حتى القاع ونسكب ما بقي من السمن.
  skill: [layer]
- do: نخبزها في وسط الفرن 45 دقيقة.
  timer: 45
  skill: [bake]
  cue: تنتفخ الطبقات وتصير ذهبية.
- do: نسكب القطر البارد عليها فور خروجها، ونتركها مكشوفة 4 ساعات.
  wait: 240
