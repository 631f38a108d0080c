title: شربة بلسن
aliases: [بلسن, شوربة عدس يمنية, Yemeni Bilsin Soup]
about: البلسن اسم العدس البني في مرتفعات اليمن، ويُطبخ بقشره.
course: soup
serves: 4
minutes: {prep: 10, cook: 48}
picture: soup brown
steps:
- do: نشوّح البصل والثوم في الزيت 6 دقائق.
  add: [onion 1 (مفروم), garlic 4, vegetable-oil 3 tbsp]
  timer: 6
  skill: [saute]
  cue: يصفر البصل.
- do: نضيف العدس والطماطم والحوائج والماء، ونطهو على نار هادئة 40 دقيقة.
  add: [brown-lentil 250 g, tomato 2 (مبشورة), hawaij 2 tsp, water 1.5 l]
  timer: 40
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نهرس بعضه ونضيف الملح والكزبرة الخضراء، ونقدمه مع الليمون.
  add: [salt 1.5 tsp, cilantro 0.25, lime 1]
  skill: [mash]
