title: كيكة صيامي بالبرتقال
aliases: [كيكة صيامي, كيك صيامي, كيكة البرتقال الصيامي, Egyptian Lenten Orange Cake]
about: كيكة أيام الصوم في البيوت القبطية، تقوم على العصير والزيت.
course: sweet
serves: 10
minutes: {prep: 15, cook: 38, wait: 20}
equipment: [فرن, قالب دائري 22 سم]
picture: cake orange
steps:
- do: نسخّن الفرن على 180 درجة وندهن القالب بالزيت، لأن الخليط لا يحتمل الانتظار.
  add: [vegetable-oil 2 tsp]
- do: نفرك السكر ببشر البرتقال حتى يبتل، ثم نذيبه في عصير البرتقال مع الزيت والخل.
  add: [sugar 180 g, orange-zest 1 tbsp, orange-juice 300 ml, vegetable-oil 110 ml, vinegar 2 tsp]
  skill: [whisk]
- do: ننخل عليه الدقيق والبيكنج باودر والبيكربونات والملح، ونقلّب تقليبًا قصيرًا.
  add: [flour 280 g or gluten-free-flour, baking-powder 2 tsp or gluten-free-baking-powder, baking-soda 0.5 tsp, salt pinch]
  skill: [mix-batter]
  cue: يفور الخليط قليلًا ويخف.
- do: نفرغه فورًا في القالب، ونخبزه على 180 درجة 38 دقيقة.
  timer: 38
  skill: [bake]
  cue: تبتعد حوافها عن القالب ويخرج العود جافًا.
- do: ننتظر 20 دقيقة حتى تتماسك، ثم نقلبها على شبك.
  wait: 20
