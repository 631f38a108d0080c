title: رشتة جزائرية
aliases: [رشتة عاصمية, رشتة بالدجاج واللفت, Algerian Rechta]
about: شرائط عجين مفوّرة بمرق أبيض ولفت، طبق المولد وعاشوراء في العاصمة والبليدة.
course: main
serves: 6
minutes: {prep: 60, cook: 65, wait: 30}
equipment: [كسكاس, آلة معكرونة]
picture: noodles white
steps:
- do: نعجن السميد والدقيق والملح بالماء عجينة متماسكة، ونغطيها 30 دقيقة.
  add: [fine-semolina 300 g, flour 200 g, salt 1 tsp, water 240 ml]
  wait: 30
  skill: [knead]
- do: نرقّها بالآلة مع النشا ونقطعها شرائط رفيعة.
  add: [cornstarch 5 tbsp]
  skill: [fresh-pasta]
- do: نقلّب الدجاج والبصل في الزيت مع القرفة والفلفل الأسود والملح 10 دقائق.
  add: [chicken-pieces 1.3 kg, onion 2 (مبشور), vegetable-oil 3 tbsp, cinnamon 1 tsp, black-pepper 0.5 tsp, salt 2 tsp]
  timer: 10
  cue: يذوب البصل.
- do: نضيف الماء واللفت والحمص ونغطيها على نار هادئة 25 دقيقة.
  add: [water 1.5 l, turnip 500 g (أصابع), cooked-chickpea 240 g]
  timer: 25
  cue: يبدأ اللفت يلين.
- do: ندهن الشرائط بالزيت ونفوّرها فوق المرق 25 دقيقة، ونرشها بالماء ونفككها في منتصف المدة.
  add: [vegetable-oil 1 tbsp, water 0.75 cup]
  timer: 25
  skill: [steam]
  cue: تلين الشرائط وينفصل الدجاج عن العظم.
- do: نقلّبها بالسمن ونسقيها بالمرق، ونضع فوقها الدجاج واللفت.
  add: [smen 2 tbsp or olive-oil]
