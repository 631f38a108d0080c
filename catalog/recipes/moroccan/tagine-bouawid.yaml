title: طاجين اللحم بالإجاص
aliases: [اللحم ببوعويد, طاجين الكمثرى, Lamb and Pear Tagine]
about: بوعويد هو الإجاص في الدارجة، ويُقدَّم معسّلًا فوق اللحم في ولائم آخر الصيف.
course: main
serves: 4
minutes: {prep: 20, cook: 130}
picture: tagine golden
steps:
- do: نقلّب اللحم مع البصل والزيت والبهارات والملح على نار متوسطة 10 دقائق.
  add: [lamb-shank 1.1 kg, onion 2 (مفروم), vegetable-oil 3 tbsp, ground-ginger 1.5 tsp, saffron pinch, white-pepper 0.5 tsp, salt 1.25 tsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم قليلًا.
- do: نضيف الماء ونطهو تحت الغطاء على نار هادئة 100 دقيقة، ونكشف القدر في آخرها.
  add: [water 600 ml]
  timer: 100
  skill: [stew]
  cue: ينفصل اللحم عن العظم ويثخن المرق.
- do: نقشّر الكمثرى ونشطرها وننزع بذورها، ونحمّرها في الزبدة على نار متوسطة 8 دقائق.
  add: [pear 4 (متماسكة), butter 30 g or vegetable-oil 2 tbsp]
  timer: 8
  skill: [pan-fry]
  cue: يذهّب وجهها.
- do: نضيف إليها العسل والقرفة وماء الزهر ومغرفة من المرق ونطهوها 12 دقيقة، ثم نرصّها فوق اللحم.
  add: [honey 3 tbsp, cinnamon 1 tsp, orange-blossom-water 1 tbsp]
  timer: 12
  cue: تلين وتلمع.
