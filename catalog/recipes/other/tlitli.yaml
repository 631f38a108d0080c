title: تليتلي
aliases: [تليتلي قسنطيني, تليتلي بالدجاج, Tlitli]
about: لسان عصفور يُفوّر ثم يُسقى بمرق أبيض، من أطباق قسنطينة في الأفراح.
course: main
serves: 6
minutes: {prep: 20, cook: 70}
equipment: [كسكاس]
picture: short-pasta cream
steps:
- do: نقلّب الدجاج والبصل في السمن مع القرفة والفلفل الأسود والملح 10 دقائق.
  add: [chicken-pieces 1.2 kg, onion 2 (مبشور), smen 2 tbsp or vegetable-oil, cinnamon 1 tsp, black-pepper 0.5 tsp, salt 2.5 tsp]
  timer: 10
  cue: يذوب البصل.
- do: نضيف الماء والحمص. ندهن لسان العصفور بالزيت ونفوّره فوق المرق 40 دقيقة، ونرشه بالماء مرتين.
  add: [water 1.75 l, cooked-chickpea 240 g, orzo 500 g, vegetable-oil 1 tbsp]
  timer: 40
  skill: [steam]
  cue: ينفصل الدجاج عن العظم.
- do: ننقله إلى قدر ونغمره بالمرق، ونطبخه على نار هادئة 15 دقيقة.
  timer: 15
  cue: يتشرب المرق ويلين.
- do: نغرفه ونزيّنه بالدجاج والحمص والبيض.
  add: [boiled-egg 3 optional]
