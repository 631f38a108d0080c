title: بليلة عدسية سودانية
aliases: [بليلة سودانية, بليلة كبكبي, Sudanese Balila]
about: حبوب مسلوقة تُؤكل مع التمر أول الإفطار في رمضان، وتُوزّع صدقة.
course: side
serves: 5
minutes: {prep: 5, cook: 80, wait: 600}
picture: beans golden
steps:
- do: ننقع الحمص 10 ساعات ونصفيه.
  add: [chickpea 200 g]
  wait: 600
- do: نغليه في الماء 45 دقيقة.
  add: [water 1.5 l]
  timer: 45
  skill: [boil]
  cue: يبدأ يلين.
- do: نضيف عدس التور والملح ونكمل 35 دقيقة.
  add: [toor-dal 150 g, salt 1 tsp]
  timer: 35
  cue: تُهرس الحبة بسهولة.
- do: نصفيها ونقدّمها دافئة مع التمر.
  add: [date 10]
