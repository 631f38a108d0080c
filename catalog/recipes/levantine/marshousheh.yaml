title: مرشوشة
aliases: [ملفوف بالبرغل, Marshousheh]
about: أكلة صوم من شمال لبنان، ملفوف مذبَّل يُرش عليه البرغل.
course: main
serves: 4
minutes: {prep: 12, cook: 35}
picture: saute yellow
steps:
- do: نقلّب البصل في زيت الزيتون 7 دقائق.
  add: [onion 2 (مفروم), olive-oil 6 tbsp]
  timer: 7
  skill: [saute]
  cue: يصفرّ.
- do: نضيف الملفوف مفرومًا والملح ونقلّب 12 دقيقة.
  add: [cabbage 800 g, salt 1.25 tsp]
  timer: 12
  skill: [chop]
  cue: يذبل.
- do: نرشّ البرغل والفلفل الحلبي ونضيف الماء، ونغطيه على نار هادئة 15 دقيقة.
  add: [bulgur 120 g, aleppo-pepper 1 tsp, water 1 cup]
  timer: 15
  skill: [simmer]
  cue: يطرى البرغل.
