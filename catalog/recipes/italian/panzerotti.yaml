title: بانزيروتي
aliases: [بيتزا مقلية, بانزروتي, Panzerotti]
about: أهلّة مقلية من بوليا، حشوتها طماطم وموزاريلا.
course: side
serves: 6
minutes: {prep: 40, cook: 20, wait: 120}
picture: turnovers golden crescent
steps:
- do: نعجن الدقيق والسميد والماء والخميرة والملح وزيت الزيتون، ونقسمها كرات صغيرة ونخمّرها ساعتين.
  add: [flour 300 g, fine-semolina 200 g, water 300 ml, yeast 1.5 tsp, salt 1.5 tsp, olive-oil 2 tbsp]
  wait: 120
  skill: [knead, proof]
- do: نصفي الطماطم جيدًا ونخلطها بالموزاريلا والأوريغانو.
  add: [canned-tomato 250 g (مقطعة), mozzarella 300 g or vegan-cheese, oregano 1 tsp]
- do: نفرد الكرات أقراصًا قطرها 14 سم، ونحشوها ونغلقها بإحكام كي لا يتسرب سائلها عند القلي.
  skill: [seal-pastry]
- do: نقليها في زيت غزير حرارته 175 درجة دقيقتين لكل وجه.
  add: [vegetable-oil]
  timer: 2
  skill: [deep-fry]
  cue: تنتفخ وتصير ذهبية.
