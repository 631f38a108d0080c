title: يانسون
aliases: [ينسون, شاي اليانسون, مشروب الينسون, مغلي اليانسون, Anise Tea]
about: مشروب المساء الدافئ، يُغطى وهو يُنقع كي لا يطير عطره.
course: drink
serves: 2
minutes: {prep: 2, cook: 4, wait: 8}
picture: hot-drink yellow
steps:
- do: نجرش اليانسون قليلًا بظهر ملعقة ونضعه في إبريق.
  add: [anise 2 tsp (حب)]
- do: نسخّن الماء على نار عالية نحو 4 دقائق ونصبه فوقه.
  add: [water 2 cup]
  timer: 4
  cue: يغلي قبل الصب.
- do: نغطيه 8 دقائق، ثم نصفّيه ونحلّيه بالعسل. لا يُعطى العسل لطفل دون السنة.
  add: [honey 2 tsp optional or sugar]
  wait: 8
  skill: [infuse]
  cue: يصفرّ الماء وتفوح رائحته.
