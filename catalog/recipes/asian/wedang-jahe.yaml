title: شراب الزنجبيل الجاوي
aliases: [ويدانغ جاهي, Wedang Jahe]
about: شراب ليالي المطر في جاوة الوسطى، يُحلّى بسكر النخيل.
course: drink
serves: 4
minutes: {prep: 5, cook: 20}
picture: hot-drink brown
steps:
- do: نحمّص الزنجبيل في مقلاة جافة 5 دقائق ثم نرضّه.
  add: [ginger 100 g]
  timer: 5
  skill: [toast]
  cue: يتبقع قشره.
- do: نغليه في الماء مع عشبة الليمون وسكر النخيل 15 دقيقة.
  add: [water 1 l, lemongrass 2, palm-sugar 80 g]
  timer: 15
  skill: [infuse]
  cue: يصير كهرمانيًا لاذعًا.
- do: نصفيه ونقدمه ساخنًا.
