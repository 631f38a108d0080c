title: سد الحنك
aliases: [حلاوة الدقيق المصرية, Sad El Hanak]
about: حلوى شتوية من دقيق محمّر في السمن، سُميت كذلك لأنها تملأ الفم وتشبع.
course: sweet
serves: 6
minutes: {prep: 5, cook: 20}
picture: porridge brown
steps:
- do: نسخّن الحليب والماء والسكر 5 دقائق.
  add: [milk 1 cup or water, water 1 cup, sugar 150 g]
  timer: 5
  cue: يذوب السكر.
- do: نقلّب الدقيق في السمن على نار متوسطة 9 دقائق.
  add: [flour 150 g, ghee 100 g or coconut-oil]
  timer: 9
  skill: [roux]
  cue: يصير بلون البسكويت.
- do: نصب السائل بالتدريج وبحذر، ونقلّب بقوة 5 دقائق.
  timer: 5
  cue: يتجمع ويترك جوانب القدر.
- do: حين يفتر نشكّله بالملعقة قطعًا بيضاوية وننثر جوز الهند.
  add: [desiccated-coconut 2 tbsp optional]
