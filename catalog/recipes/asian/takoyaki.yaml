title: تاكوياكي
aliases: [كرات الأخطبوط اليابانية, Takoyaki]
about: كرات من أوساكا تُدار بعود داخل قالبها حتى تستدير.
course: side
serves: 4
minutes: {prep: 35, cook: 20}
equipment: [مقلاة تاكوياكي]
picture: fritters golden ball
steps:
- do: نخفق الدقيق والبيض والداشي والملح خليطًا سائلًا.
  add: [flour 130 g, egg 2, dashi 420 ml or water, salt 0.25 tsp]
  skill: [mix-batter]
- do: ندهن القالب الساخن بالزيت ونملؤه، ونوزع الأخطبوط والبصل الأخضر والزنجبيل المخلل، ونتركه 3 دقائق.
  add: [vegetable-oil 3 tbsp, octopus 130 g (مسلوق ومقطع), green-onion 3, pickled-ginger 20 g]
  timer: 3
  cue: تتماسك القشرة السفلى.
- do: ندير كل كرة ربع دورة وندس أطرافها، ونواصل تدويرها 6 دقائق.
  timer: 6
  skill: [pan-fry]
  cue: تستدير وتتحمر.
- do: نغطيها بصلصة التونكاتسو والمايونيز، ونحذر قلبها الساخن.
  add: [tonkatsu-sauce 3 tbsp optional, mayonnaise 2 tbsp optional]
