title: مغربية لبنانية
aliases: [مغربية, مغربية بالدجاج, Moghrabieh]
about: حبات سميد كبيرة بالكراوية والقرفة، تُقدَّم مع الدجاج والبصل الصغير والحمص.
course: main
labels: [guests]
serves: 6
minutes: {prep: 30, cook: 100}
picture: couscous brown ball
steps:
- do: نسلق الدجاج في الماء مع القرفة والملح في قدر مغطاة على نار هادئة 45 دقيقة، ثم نرفعه وننزع عظمه.
  add: [chicken 1.5 kg, water 2 l, cinnamon-stick 2, salt 2 tsp]
  timer: 45
  skill: [simmer, skim]
  cue: ينفصل عن العظم.
- do: نحمّر البصل كاملًا في الزبدة 8 دقائق.
  add: [pearl-onion 500 g, butter 30 g or olive-oil]
  timer: 8
  skill: [brown]
  cue: يتبقع بالذهبي.
- do: نضيفه إلى ماء السلق مع الحمص والبهارات ونطهو 18 دقيقة.
  add: [cooked-chickpea 400 g, caraway 1 tbsp (مطحونة), cinnamon 1 tsp, allspice 1 tsp]
  timer: 18
  skill: [simmer]
  cue: يطرى البصل.
- do: نسلق حبات المغربية في ماء مغلي 12 دقيقة ونصفيها.
  add: [maftoul 500 g (حب المغربية الكبير), water]
  timer: 12
  skill: [boil]
  cue: تلين ويبقى قلبها متماسكًا.
- do: نقلّبها بالزبدة والكراوية، ونسقيها من المرق بالتدريج على نار هادئة 12 دقيقة.
  add: [butter 40 g or olive-oil, caraway 1 tsp]
  timer: 12
  cue: تنضج وتلمع.
- do: نضع فوقها الدجاج والبصل والحمص، ونقدّم بقية المرق بجانبها.
