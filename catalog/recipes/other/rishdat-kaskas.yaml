title: رشدة كسكاس
aliases: [رشتة كسكاس, رشدة ليبية, Rishdat Kaskas]
about: خيوط عجين مفوّرة تعلوها البصلة بالحمص، من أطباق المناسبات في طرابلس.
course: main
serves: 6
minutes: {prep: 60, cook: 120, wait: 30}
equipment: [كسكاس, آلة معكرونة]
picture: noodles orange
steps:
- do: نعجن الدقيق والملح بالماء عجينة قاسية، ونغطيها 30 دقيقة.
  add: [flour 500 g, salt 1 tsp, water 230 ml]
  wait: 30
  skill: [knead]
- do: نحمّر اللحم في الزيت مع معجون الطماطم والكركم والشطة، ونضيف الماء والملح ونغطيه على نار هادئة 60 دقيقة.
  add: [bone-in-lamb 1 kg, olive-oil 4 tbsp, tomato-paste 3 tbsp, turmeric 1 tsp, chili-powder 1 tsp, water 1.75 l, salt 2 tsp]
  timer: 60
  cue: يقارب اللحم النضج.
- do: نرقّ العجين مع النشا ونقطعه بالآلة خيوطًا رفيعة جدًا.
  add: [cornstarch 5 tbsp]
  skill: [fresh-pasta]
- do: نفوّر الخيوط فوق المرق 30 دقيقة، ونفككها بالزيت في منتصف المدة.
  add: [olive-oil 2 tbsp]
  timer: 30
  cue: تلين ولا يبقى فيها طعم العجين.
- do: نطبخ البصل والحمص مع مغرفتين من وجه المرق في قدر مغطى على نار هادئة 25 دقيقة.
  add: [onion 5 (أهلّة), cooked-chickpea 240 g]
  timer: 25
  cue: يذبل البصل تمامًا.
- do: نسقي الخيوط بالمرق، ونغطيها بالبصل واللحم ونرش القرفة وماء الزهر.
  add: [cinnamon 0.5 tsp, orange-blossom-water 1 tsp]
