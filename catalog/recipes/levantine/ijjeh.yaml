title: عجة البقدونس الشامية
aliases: [عجة حلبية, عجة أقراص, Ijjeh]
about: أقراص صغيرة فيها من البقدونس والنعناع أكثر مما فيها من البيض.
course: breakfast
serves: 4
minutes: {prep: 15, cook: 14}
picture: omelette green disc
steps:
- do: نفرم البقدونس والبصل والثوم ناعمًا.
  add: [parsley 2, onion 1, garlic 2]
  skill: [chop]
- do: نخفق البيض مع الدقيق والنعناع المجفف والبهارات والملح، ونضيف المفروم.
  add: [egg 6, flour 3 tbsp or chickpea-flour, dried-mint 2 tsp, seven-spice 0.5 tsp, salt 1 tsp]
  skill: [mix-batter]
- do: نسكب مغارف صغيرة في زيت الزيتون الساخن، ونقليها دقيقتين لكل وجه.
  add: [olive-oil 6 tbsp]
  timer: 2
  skill: [pan-fry]
  cue: تنتفخ وتتحمر حوافها.
