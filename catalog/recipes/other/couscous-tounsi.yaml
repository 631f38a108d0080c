title: كسكسي تونسي بالعلوش
aliases: [كسكسي بالعلوش, كسكس تونسي, Tunisian Lamb Couscous]
about: كسكسي أحمر حار يُسقى بمرقه قبل التقديم، ويعلوه الفلفل الأخضر.
course: main
labels: [guests]
serves: 6
minutes: {prep: 35, cook: 105, wait: 10}
equipment: [كسكاس]
picture: couscous red
steps:
- do: نحمّر اللحم والبصل في الزيت، ونضيف معجون الطماطم والهريسة والتابل والبابريكا ونقلّب 10 دقائق.
  add: [bone-in-lamb 1 kg, onion 2 (مفروم), olive-oil 6 tbsp, tomato-paste 3 tbsp, harissa 1 tbsp, tabil 1 tbsp, paprika 2 tsp]
  timer: 10
  cue: يطفو الزيت أحمر.
- do: نضيف الماء والملح ونغطيه على نار هادئة 45 دقيقة.
  add: [water 1.75 l, salt 2.5 tsp]
  timer: 45
  cue: يبدأ اللحم يلين.
- do: نفرك الكسكس بالزيت والماء. نضيف الجزر والحمص إلى المرق، ونفوّر الكسكس فوقه 20 دقيقة.
  add: [couscous 600 g, olive-oil 2 tbsp, water 1 cup, carrot 3 (مشقوق طولًا), cooked-chickpea 240 g]
  timer: 20
  skill: [steam-couscous]
  cue: يخرج البخار من بين الحبات.
- do: نفرّغه ونرشه بالماء ونفك كتله. نضيف البطاطس والقرع والفلفل إلى المرق، ونفوّره ثانية 25 دقيقة.
  add: [water 0.75 cup, potato 3, pumpkin 300 g, green-chili 6]
  timer: 25
  cue: تنتفخ الحبات وتنضج الخضار واللحم.
- do: نسقيه بدهن المرق ثم بالمرق حتى يحمرّ كله، ونغطيه 10 دقائق ثم نزيّنه باللحم والخضار.
  wait: 10
