title: مضروبة دجاج
aliases: [مضروبة, مضروبة قطرية, مضروبة بحرينية, Madhrouba]
about: أرز ودجاج وخضرة تُضرب حتى تنعم، من أطباق رمضان في قطر والبحرين.
course: main
labels: [ramadan]
serves: 6
minutes: {prep: 20, cook: 110}
equipment: [مضرب هريس]
picture: porridge orange
steps:
- do: نشوّح البصل والثوم والزنجبيل في الزيت 8 دقائق.
  add: [onion 2 (مفروم), garlic 5, ginger 15 g, vegetable-oil 3 tbsp]
  timer: 8
  skill: [saute]
  cue: يصير البصل ذهبيًا.
- do: نضيف الدجاج والطماطم والبهارات والملح والماء، ونطهو تحت الغطاء 30 دقيقة.
  add: [chicken-breast 700 g, tomato 4 (مفرومة), gulf-spice 1.5 tbsp, turmeric 1 tsp, ground-dried-lime 2 tsp, salt 1 tbsp, water 2 l]
  timer: 30
  skill: [simmer]
  cue: الدجاج ناضج من الداخل.
- do: نفتت الدجاج في مرقه ونضيف الأرز والشبت والكزبرة الخضراء، ونطهو بغطاء موارب على نار هادئة 60 دقيقة، ونحرك القاع ونزيد ماء ساخنًا إن جف.
  add: [short-grain-rice 350 g, dill 0.5, cilantro 0.5]
  timer: 60
  skill: [simmer]
  cue: يذوب الأرز.
- do: نضربه على النار 10 دقائق، ونغرفه ونصب السمن.
  add: [ghee 3 tbsp or olive-oil]
  timer: 10
  skill: [beat-porridge]
  cue: يصير ناعمًا متجانسًا.
