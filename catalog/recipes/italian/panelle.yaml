title: بانيلي الحمص المقلية
aliases: [رقائق الحمص الصقلية, Panelle]
about: رقائق من دقيق الحمص تبيعها عربات باليرمو ساخنة.
course: side
serves: 4
minutes: {prep: 15, cook: 25, wait: 60}
picture: fritters yellow square
steps:
- do: نخفق دقيق الحمص والملح في الماء البارد، ثم نحرك على نار متوسطة 12 دقيقة.
  add: [chickpea-flour 200 g, salt 1 tsp, water 600 ml]
  timer: 12
  skill: [thicken]
  cue: يثخن وينفصل عن القدر.
- do: نضيف البقدونس ونمد العجين فورًا بسمك 3 مم على سطح مدهون بالزيت، ونتركه ساعة ثم نقطعه مربعات.
  add: [parsley 2 tbsp (مفروم), vegetable-oil 2 tsp]
  wait: 60
  skill: [set]
- do: نقليها في زيت غزير حرارته 180 درجة 3 دقائق، ونقدمها بالليمون.
  add: [vegetable-oil, lemon 1 optional]
  timer: 3
  skill: [deep-fry]
  cue: تنتفخ وتصير ذهبية.
