title: دونات
aliases: [دوناتس, دونتس بالسكر, Doughnuts]
about: حلقات مخمرة تُقلى، والخط الفاتح حول وسطها علامة حسن تخميرها.
course: sweet
labels: [classic, kids]
serves: 10
minutes: {prep: 40, cook: 16, wait: 115}
equipment: [شوبك, قطاعة دائرية]
picture: fried-sweet golden ring
steps:
- do: نعجن الدقيق والخميرة والسكر والملح بالحليب الدافئ والبيض، ثم بالزبدة حتى تنعم.
  add: [flour 420 g, yeast 2 tsp, sugar 50 g, salt 0.5 tsp, milk 210 ml or rice-milk, egg 1, butter 55 g or vegan-butter]
  skill: [knead]
- do: نغطيها 75 دقيقة حتى تتضاعف.
  wait: 75
  skill: [proof]
- do: نفردها بسمك سنتيمتر ونقطعها حلقات، ونتركها 40 دقيقة.
  wait: 40
  skill: [roll-dough]
- do: نقليها على دفعات في زيت غزير على 175 درجة دقيقة لكل وجه.
  add: [vegetable-oil]
  timer: 1
  skill: [deep-fry]
  cue: تنتفخ وتصير ذهبية.
- do: نخلط السكر البودرة بالماء والفانيليا، ونغمس فيه وجهها وهي دافئة.
  add: [powdered-sugar 200 g, water 3 tbsp, vanilla 1 tsp]
