title: باوزي باللحم
aliases: [خبز باو محشي, كعك صيني على البخار, Baozi]
about: خبز مخمر محشو يُطهى بالبخار ويباع فطورًا في شوارع الصين.
course: breakfast
serves: 6
minutes: {prep: 50, cook: 15, wait: 85}
equipment: [سلة بخار]
picture: buns white dome
steps:
- do: نعجن الدقيق والخميرة والسكر والماء الدافئ حتى تنعم العجينة، ونخمّرها ساعة.
  group: للعجين
  add: [flour 400 g, yeast 1.5 tsp, sugar 1 tbsp, water 220 ml]
  wait: 60
  skill: [knead, proof]
- do: نخلط اللحم والبصل الأخضر والزنجبيل وصلصة الصويا والبهارات والملح، ونضيف الماء تدريجيًا حتى يتشربه.
  group: للحشوة
  add: [minced-beef 400 g, green-onion 5, ginger 15 g (مبشور), soy-sauce 2 tbsp or coconut-aminos, five-spice 0.5 tsp, salt 0.5 tsp, water 60 ml]
- do: نفرد العجين أقراصًا بحجم الكف، ونحشوها ونزم حوافها ثنيات، ونتركها على ورق زبدة 20 دقيقة.
  add: [baking-paper 1]
  wait: 20
  skill: [pleat-dumplings]
- do: نطهوها متباعدة على البخار 15 دقيقة.
  timer: 15
  skill: [steam]
  cue: تنتفخ ويبلغ قلبها 74 درجة.
- do: نطفئ النار ونتركها مغطاة 5 دقائق كي لا تهبط.
  wait: 5
