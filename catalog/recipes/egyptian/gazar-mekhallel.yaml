title: مخلل الجزر
aliases: [جزر مخلل, كبيس الجزر, طرشي جزر, Pickled Carrots]
about: جزر مقرمش بالثوم وحبة البركة، كالذي يُقدَّم مع الفول والطعمية.
course: side
serves: 10
minutes: {prep: 15, cook: 5, wait: 2880}
equipment: [برطمان معقم]
picture: pickles orange disc
steps:
- do: نقشر الجزر ونقطعه دوائر مائلة، ونغطّسه في ماء يغلي دقيقتين ثم نصفيه.
  add: [carrot 500 g]
  timer: 2
  skill: [blanch]
  cue: يشتد لونه ويبقى صلبًا.
- do: نملأ به البرطمان وننثر بين طبقاته الثوم وحبة البركة والشطة.
  add: [garlic 4 (مدقوق), nigella 1 tsp, chili-flakes 0.5 tsp optional]
- do: نذيب الملح والسكر في الماء الساخن، ونضيف الخل ونصبه حتى يغطي الجزر.
  add: [salt 4 tsp, sugar 2 tsp, water 250 ml, vinegar 250 ml]
  skill: [quick-pickle]
- do: نغلقه حين يبرد ونتركه في الثلاجة 48 ساعة.
  wait: 2880
- do: نحفظه في الثلاجة تحت سائله حتى 3 أسابيع.
