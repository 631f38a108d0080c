title: مشبك حلبي
aliases: [مشبك شامي, Aleppo Mushabbak]
about: دوائر متشابكة تُرسم في الزيت، وتُباع ملونة في المولد والأعياد.
course: sweet
serves: 8
minutes: {prep: 30, cook: 24, wait: 90}
picture: fried-sweet orange spiral
steps:
- do: نخفق السميد والدقيق والخميرة والسكر بالماء الدافئ والملون، ونتركه 90 دقيقة.
  add: [fine-semolina 200 g, flour 130 g, yeast 1.5 tsp, sugar 1 tsp, water 330 ml, food-colouring pinch optional]
  wait: 90
  skill: [mix-batter, proof]
- do: نحرّك الخليط ونضعه في كيس حلواني بفتحة ضيقة.
  add: [piping-bag 1]
- do: نرسم به دوائر متداخلة في زيت حرارته 170 درجة، ونقليها دقيقتين لكل وجه.
  add: [vegetable-oil]
  timer: 2
  skill: [pipe-fry]
  cue: تتماسك وتتقرمش.
- do: ننقلها فورًا إلى القطر البارد ثم نصفيها على شبك.
  add: [sugar-syrup 2 cup]
