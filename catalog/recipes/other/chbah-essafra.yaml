title: شباح السفرة
aliases: [شباح الصفرا, شباح السفرة القسنطيني, Chbah Essafra]
about: طاجين حلو من أعراس قسنطينة، تُقلى فيه قطع من عجينة اللوز ثم تتشرب مرق اللحم المعسّل.
course: main
serves: 6
minutes: {prep: 35, cook: 115}
picture: tagine golden diamond
steps:
- do: نقلّب اللحم في السمن مع القرفة والزعفران والملح على نار متوسطة 7 دقائق.
  group: للمرق
  add: [lamb 600 g (قطع), smen 1 tbsp or vegetable-oil, cinnamon-stick 1, saffron pinch, salt 0.25 tsp]
  timer: 7
  cue: يتغير لونه.
- do: نضيف الماء، وحين يغلي نغطيه على نار هادئة 75 دقيقة.
  add: [water 750 ml]
  timer: 75
  skill: [simmer]
  cue: يلين اللحم تمامًا.
- do: نضيف السكر وماء الزهر، ونطبخه مكشوفًا على نار متوسطة 15 دقيقة.
  add: [sugar 180 g, orange-blossom-water 2 tbsp]
  timer: 15
  cue: يصير المرق كالقطر الخفيف.
- do: نخلط دقيق اللوز والسكر والصفار، ونضيف ماء الزهر تدريجيًا حتى تتماسك عجينة. نبسطها بسمك سنتيمتر ونقطعها معيّنات.
  cue: تتماسك في الكف دون أن تتشقق أو تلتصق.
  group: لقطع اللوز
  add: [almond-flour 250 g, sugar 60 g, egg-yolk 2, orange-blossom-water 2 tbsp]
- do: نخفق البياض حتى يرغي ونغمس فيه القطع، ونقليها على دفعات في زيت يبلغ نصفها على نار متوسطة دقيقة لكل وجه، ثم نصفيها.
  add: [egg-white 2, vegetable-oil (للقلي)]
  timer: 1
  skill: [pan-fry]
  cue: تصير ذهبية فاتحة.
- do: نرفع اللحم إلى طبق، ونضع القطع في المرق على نار هادئة 5 دقائق دون تقليب، ثم نرصّها حوله ونسقيها بالمرق.
  timer: 5
  cue: تنتفخ قليلًا وتبقى متماسكة.
