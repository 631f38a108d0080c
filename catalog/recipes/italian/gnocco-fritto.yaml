title: نيوكو فريتو
aliases: [خبز إيطالي مقلي, Gnocco Fritto]
about: وسائد عجين جوفاء من مودينا، تؤكل ساخنة بدل الخبز.
course: bread
serves: 6
minutes: {prep: 25, cook: 15, wait: 120}
picture: fritters golden diamond
steps:
- do: نعجن الدقيق والحليب والخميرة والزبدة والملح حتى تنعم العجينة، ونخمّرها ساعتين.
  add: [flour 400 g, milk 240 ml or water 220 ml, yeast 1 tsp, butter 35 g or olive-oil, salt 1.25 tsp]
  wait: 120
  skill: [knead, proof]
- do: نفردها بسمك 3 مم ونقطعها معينات ضلعها 7 سم.
  skill: [roll-dough]
- do: نقليها في زيت غزير حرارته 180 درجة دقيقة لكل وجه.
  add: [vegetable-oil]
  timer: 1
  skill: [deep-fry]
  cue: تنتفخ وتصير ذهبية فاتحة.
