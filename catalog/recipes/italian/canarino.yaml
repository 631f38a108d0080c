title: كانارينو منقوع قشر الليمون
aliases: [مغلي الليمون والغار, Canarino]
about: يُشرب بعد الولائم، واسمه من لونه الأصفر كطائر الكناري.
course: drink
serves: 2
minutes: {prep: 5, cook: 7}
picture: hot-drink yellow
steps:
- do: نغسل الليمون ونقشر طبقته الصفراء دون البيضاء.
  add: [lemon 2]
- do: نغلي القشر في الماء مع الغار 5 دقائق.
  add: [water 500 ml, bay-leaf 2]
  timer: 5
  skill: [infuse]
  cue: يصفرّ الماء.
- do: نصفيه ونحليه بالعسل.
  add: [honey 2 tsp optional]
