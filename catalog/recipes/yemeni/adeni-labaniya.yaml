title: لبنية عدنية
aliases: [لبنية, حلاوة لبن, Adeni Labaniya]
about: قطع من الحليب المجفف المعقود بالقطر والهيل، من ضيافة العيد في عدن.
course: sweet
labels: [ramadan]
serves: 10
minutes: {prep: 10, cook: 14, wait: 120}
picture: sweet-bites cream diamond
steps:
- do: نغلي السكر والماء 8 دقائق.
  add: [sugar 250 g, water 160 ml]
  timer: 8
  skill: [syrup]
  cue: يثخن القطر.
- do: نخفف النار ونضيف السمن والهيل ثم الحليب البودرة تدريجيًا، ونقلب 4 دقائق.
  add: [ghee 2 tbsp, ground-cardamom 1 tsp, milk-powder 300 g]
  timer: 4
  cue: تصير عجينة ملساء.
- do: نفردها في صينية مدهونة بالسمن وننثر الفستق الحلبي، ونتركها ساعتين ثم نقطعها.
  add: [ghee 1 tsp, pistachio 30 g optional]
  wait: 120
  skill: [set]
