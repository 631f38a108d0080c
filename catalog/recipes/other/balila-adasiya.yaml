title: بليلة عدسية سودانية
aliases: [بليلة سودانية, بليلة كبكبي, Sudanese Balila]
about: حبوب مسلوقة تُؤكل مع التمر أول الإفطار في رمضان، وتُوزّع صدقة.
course: side
serves: 5
minutes: {prep: 5, cook: 80, wait: 600}
picture: beans golden
steps:
- do: ننقع الحمص وعدس التور في ماء وفير 10 ساعات ونصفيهما.
  add: [chickpea 200 g, toor-dal 150 g (حب كامل بقشره)]
  wait: 600
- do: نغليهما في الماء، ثم نغطي القدر على نار هادئة 45 دقيقة.
  add: [water 1.5 l]
  timer: 45
  skill: [boil]
  cue: تبدأ الحبوب تلين.
- do: نضيف الملح ونكمل والقدر مغطى 35 دقيقة، ونزيد ماء مغليًا إن انكشفت الحبوب.
  add: [salt 1 tsp]
  timer: 35
  cue: تُهرس الحبة بسهولة.
- do: نصفيها ونقدّمها دافئة مع التمر.
  add: [date 10]
