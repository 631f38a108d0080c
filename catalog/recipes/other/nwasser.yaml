title: نواصر بالدجاج
aliases: [نواصر, نواصر تونسية, Nwasser]
about: مربعات عجين صغيرة تُفوّر كالكسكسي ولا تُسلق.
course: main
serves: 6
minutes: {prep: 60, cook: 75, wait: 150}
equipment: [كسكاس, شوبك]
picture: short-pasta red square
steps:
- do: نعجن السميد والملح بالماء عجينة قاسية، ونغطيها 30 دقيقة.
  add: [fine-semolina 500 g, salt 1 tsp, water 220 ml]
  wait: 30
  skill: [knead]
- do: نفردها مع النشا بسمك مليمتر ونقطعها مربعات بعرض الإصبع، ونتركها تجف ساعتين.
  add: [cornstarch 4 tbsp]
  wait: 120
  skill: [fresh-pasta]
- do: نحمّر الدجاج والبصل في الزيت مع معجون الطماطم والهريسة والتابل 10 دقائق.
  add: [chicken-pieces 1.2 kg, onion 2 (مفروم), olive-oil 4 tbsp, tomato-paste 3 tbsp, harissa 1 tbsp, tabil 1 tbsp]
  timer: 10
  cue: يحمرّ الزيت.
- do: نضيف الماء والملح والحمص. نفرك المربعات بالزيت ونفوّرها فوق المرق 25 دقيقة.
  add: [water 1.5 l, salt 2 tsp, cooked-chickpea 240 g, olive-oil 3 tbsp]
  timer: 25
  skill: [steam]
  cue: يتغير لونها ولا تلتصق.
- do: نرشها بمغرفة مرق ونفككها، ونضيف البطاطس إلى القدر ونفوّرها ثانية 25 دقيقة.
  add: [potato 3 (أنصاف مقشرة)]
  timer: 25
  cue: تلين المربعات وينفصل الدجاج عن العظم.
- do: نسقيها بالمرق على نار هادئة 5 دقائق، ونقدّمها تحت الدجاج والبطاطس.
  timer: 5
  cue: تتشرب المرق.
