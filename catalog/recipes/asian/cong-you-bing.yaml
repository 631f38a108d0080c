title: فطائر البصل الأخضر الصينية
aliases: [تسونغ يو بينغ, خبز صيني بالبصل الأخضر, Scallion Pancakes]
about: خبز مقلاة بلا خميرة، طبقاته من لف العجين المدهون حلزونًا.
course: bread
serves: 4
minutes: {prep: 30, cook: 24, wait: 55}
picture: flatbread golden spiral
steps:
- do: نخلط الدقيق بالماء الساخن ثم نعجنه حين يفتر، ونريحه 40 دقيقة.
  add: [flour 300 g, water 185 ml]
  wait: 40
  skill: [knead]
- do: نمزج الزيت والدقيق والملح والبهارات معجونًا.
  add: [vegetable-oil 3 tbsp, flour 3 tbsp, salt 1 tsp, five-spice 0.25 tsp]
- do: نقسم العجين كرات نفردها رقيقة، وندهنها بالمعجون ونرش البصل الأخضر، ونلفها حبلًا ثم حلزونًا ونتركها 15 دقيقة.
  add: [green-onion 6 (مفروم)]
  wait: 15
  skill: [roll-dough, laminate]
- do: نفردها برفق ونقليها في الزيت على نار متوسطة 3 دقائق لكل وجه.
  add: [vegetable-oil 3 tbsp]
  timer: 3
  skill: [pan-fry]
  cue: تتحمر وتنفصل طبقاتها.
