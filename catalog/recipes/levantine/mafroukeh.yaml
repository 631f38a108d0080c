title: مفروكة بالفستق
aliases: [مفروكة, Mafroukeh]
about: سميد محمص يُفرك بالفستق والقطر، ويُقدَّم تحت القشطة.
course: sweet
serves: 8
minutes: {prep: 20, cook: 12, wait: 60}
equipment: [محضّرة طعام]
picture: tray-sweet green dome
steps:
- do: نحمّص السميد في الزبدة على نار هادئة 8 دقائق.
  add: [fine-semolina 170 g, butter 80 g or vegan-butter]
  timer: 8
  skill: [toast]
  cue: يصير أشقر.
- do: نضيف السكر والماء ونحرّك 4 دقائق.
  add: [sugar 140 g, water 180 ml]
  timer: 4
  cue: يتشرب السائل ويتماسك.
- do: نطحن الفستق ناعمًا، ثم نطحن معه الخليط وماء الزهر وماء الورد، ونبرّده ساعة.
  add: [pistachio 200 g, orange-blossom-water 1 tbsp, rose-water 1 tbsp]
  wait: 60
  skill: [blend]
- do: نمدّه في صحن ونغطيه بالقشطة واللوز.
  add: [qishta 350 g or coconut-cream, almond 40 g optional (محمص)]
  skill: [layer]
