title: نعناع مغلي
aliases: [مشروب النعناع, مغلي النعناع, منقوع النعناع, نعنع مغلي, Mint Infusion]
about: مشروب خفيف بعد الطعام. تُنقع أوراقه بعيدًا عن النار لأن الغلي الطويل يذهب برائحته.
course: drink
serves: 2
minutes: {prep: 3, cook: 4, wait: 6}
picture: hot-drink green
steps:
- do: نسخّن الماء في إبريق على نار عالية نحو 4 دقائق.
  add: [water 500 ml]
  timer: 4
  cue: يغلي بفقاعات كبيرة.
- do: نطفئ النار ونفرك النعناع المغسول قليلًا ونلقيه فيه، ونغطيه 6 دقائق.
  add: [mint 15 g or dried-mint 2 tsp]
  wait: 6
  skill: [infuse]
  cue: يخضرّ الماء قليلًا وتفوح رائحته.
- do: نصفّيه ونحلّيه بالسكر لمن يريد.
  add: [sugar 2 tsp optional]
