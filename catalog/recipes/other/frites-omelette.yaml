title: فريت أومليت
aliases: [فريت اومليت جزائري, بطاطا بالبيض جزائرية, بيض بالبطاطس, Frites Omelette]
about: بطاطس مقلية يجمعها البيض في قرص واحد، غداء المطاعم السريعة في الجزائر.
course: main
serves: 2
minutes: {prep: 10, cook: 22}
picture: omelette golden
steps:
- do: نجفف أصابع البطاطس ونقليها في الزيت على نار متوسطة 15 دقيقة، ثم نصفي أكثر الزيت.
  add: [potato 2, vegetable-oil 0.5 cup]
  timer: 15
  skill: [pan-fry]
  cue: تلين وتصير ذهبية.
- do: نخفق البيض مع الملح والبقدونس، ونصبه عليها ونوزع الجبن.
  add: [egg 4, salt 0.5 tsp, parsley 0.25, triangle-cheese 2 optional]
- do: نغطي المقلاة على نار هادئة 6 دقائق، ونقدّمها مع الهريسة.
  add: [harissa 1 tsp optional]
  timer: 6
  cue: يتماسك البيض حتى وجهه.
