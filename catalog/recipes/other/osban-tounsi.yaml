title: عصبان تونسي
aliases: [عصبان, عصبانة, Tunisian Osban]
about: أكياس كرشة محشوة بالخضرة والكبدة، تُطبخ في عيد الأضحى.
course: main
serves: 6
minutes: {prep: 75, cook: 150}
picture: stuffed red ball
steps:
- do: نكشط الكرشة ونغسلها بالخل، ونقصها قطعًا بحجم الكف نخيطها أكياسًا.
  add: [tripe 800 g, vinegar 4 tbsp, twine]
- do: نفرم الكبدة واللحم والسلق والبقدونس والبصل والثوم، ونخلطها بالأرز والحمص والهريسة والتابل والنعناع والملح.
  add: [liver 250 g, lamb 250 g, chard 1, parsley 1, onion 1, garlic 6, short-grain-rice 0.5 cup, cooked-chickpea 150 g, harissa 2 tbsp, tabil 1 tbsp, dried-mint 1 tbsp, salt 2 tsp]
- do: نملأ الأكياس إلى ثلثيها ونخيطها ونثقبها بإبرة.
  skill: [stuff-casing]
- do: نغليها في ماء وفير 20 دقيقة ونصفيها.
  timer: 20
  cue: تنكمش وتتماسك.
- do: نقلّب معجون الطماطم في الزيت، ونضيف الماء والملح والأكياس ونغطيها على نار هادئة 130 دقيقة، ثم ننزع الخيوط.
  add: [tomato-paste 3 tbsp, olive-oil 4 tbsp, water 1.75 l, salt 1 tsp]
  timer: 130
  cue: تدخل الشوكة في الكرشة بسهولة.
