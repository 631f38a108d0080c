title: ماها بلانكا
aliases: [مهلبية جوز الهند الفلبينية, Maja Blanca]
about: مهلبية فلبينية بالذرة تُقطع مربعات، وصيغتها القديمة بحليب جوز الهند وحده.
course: sweet
serves: 8
minutes: {prep: 10, cook: 15, wait: 180}
picture: tray-sweet white square
steps:
- do: نسخّن حليب جوز الهند والسكر والذرة 5 دقائق.
  add: [coconut-milk 800 ml, sugar 140 g, corn 160 g]
  timer: 5
  cue: يبدأ الغليان.
- do: نصب النشا المذاب في الماء ونحرّك بقوة 6 دقائق.
  add: [cornstarch 115 g, water 200 ml]
  timer: 6
  skill: [thicken]
  cue: يصير كثيفًا جدًا ولامعًا.
- do: نسوّيه في صينية ونبرّده 3 ساعات.
  wait: 180
  skill: [set]
- do: نحمّص جوز الهند المبشور 3 دقائق وننثره على الوجه.
  add: [desiccated-coconut 30 g]
  timer: 3
  cue: يصير ذهبيًا.
