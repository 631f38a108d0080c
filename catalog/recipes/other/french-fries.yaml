title: بطاطس مقلية مقرمشة
aliases: [بطاطس محمرة, فرنش فرايز, بطاطا مقلية, French Fries]
about: تُقلى مرتين، الأولى لينضج قلبها والثانية لتقرمش.
course: side
labels: [classic, kids]
serves: 4
minutes: {prep: 15, cook: 22, wait: 45}
picture: fries golden
steps:
- do: نقطّع البطاطس أصابع بسمك سنتيمتر، وننقعها في ماء بارد 30 دقيقة ثم نجففها تمامًا.
  add: [potato 1 kg]
  wait: 30
- do: نقليها على دفعتين في زيت غزير على 150 درجة 7 دقائق.
  add: [vegetable-oil]
  timer: 7
  skill: [deep-fry]
  cue: تلين وتبقى شاحبة.
- do: نفردها لتبرد 15 دقيقة.
  wait: 15
- do: نقليها ثانية على 190 درجة 3 دقائق، ونرشها بالملح فورًا.
  add: [salt 1 tsp]
  timer: 3
  cue: تصير ذهبية مقرمشة.
