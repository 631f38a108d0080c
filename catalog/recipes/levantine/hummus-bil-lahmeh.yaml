title: حمص باللحمة
aliases: [حمص باللحم والصنوبر, Hummus bil Lahmeh]
about: صحن حمص في وسطه لحم ساخن محمّر بالسمن والصنوبر.
course: side
serves: 4
minutes: {prep: 15, cook: 9}
equipment: [محضّرة طعام]
picture: dip cream
steps:
- do: نطحن الحمص مع الطحينة وعصير الليمون والثوم والملح والماء البارد حتى ينعم.
  add: [cooked-chickpea 480 g, tahini 100 g or sunflower-seed-butter, lemon-juice 4 tbsp, garlic 1, salt 0.75 tsp, water 5 tbsp]
  skill: [blend]
- do: نسخّن السمن في مقلاة، ونحمّص فيه الصنوبر إن أردناه دقيقتين ثم نرفعه.
  add: [pine-nut 30 g optional, ghee 2 tbsp or olive-oil]
  timer: 2
  skill: [toast]
  cue: يصير ذهبيًا.
- do: نحمّر اللحم في المقلاة نفسها مع البهار الحلو والملح 7 دقائق.
  add: [lamb 250 g (مقطع صغيرًا جدًا), allspice 0.5 tsp, salt 0.5 tsp]
  timer: 7
  skill: [brown]
  cue: يجف ماؤه ويتحمر.
- do: نفرد الحمص ونجوّف وسطه، ونسكب فيه اللحم والصنوبر.
