title: خبز الشحمة المغربي
aliases: [مخمار بالشحمة, Khobz b Chehma]
about: رغيف مقلاة مخمّر محشو بالشحم والبصل والتوابل، يكثر بعد عيد الأضحى.
course: bread
serves: 6
minutes: {prep: 35, cook: 36, wait: 70}
picture: flatbread orange disc
steps:
- do: نعجن الدقيق والخميرة والملح والماء الدافئ، ونخمّر العجين 45 دقيقة.
  add: [flour 500 g, yeast 2 tsp, salt 1.25 tsp, water 310 ml]
  wait: 45
  skill: [knead, proof]
- do: نخلط اللية بالبصل والبقدونس والبهارات والملح.
  add: [tail-fat 120 g (مفرومة), onion 2 (مفروم ومعصور), parsley 0.5 (مفروم), paprika 1 tbsp, cumin 2 tsp, salt 0.5 tsp]
- do: نقسم العجين كرات نحشوها ونغلقها، ثم نبسطها بسماكة سنتيمتر ونتركها 25 دقيقة.
  wait: 25
  skill: [seal-pastry]
- do: نخبزها في مقلاة على نار متوسطة إلى هادئة 6 دقائق لكل وجه.
  timer: 6
  skill: [griddle]
  cue: يتحمر الرغيف ويرشح دهنه.
