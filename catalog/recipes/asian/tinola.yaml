title: تينولا الدجاج
aliases: [شوربة الدجاج الفلبينية بالزنجبيل, Tinola]
about: مرق زنجبيل خفيف تُطبخ فيه البابايا الخضراء كالخضار.
course: soup
serves: 4
minutes: {prep: 15, cook: 47}
picture: soup golden
steps:
- do: نشوّح الزنجبيل والبصل والثوم والدجاج في الزيت مع صلصة السمك 7 دقائق.
  add: [ginger 40 g (عيدان), onion 1 (شرائح), garlic 3, chicken-pieces 800 g, vegetable-oil 1 tbsp, fish-sauce 3 tbsp or salt 1.5 tsp]
  timer: 7
  skill: [saute]
  cue: يبيضّ سطح الدجاج.
- do: نضيف الماء ونطهو مغطى على نار هادئة 28 دقيقة.
  add: [water 1.3 l]
  timer: 28
  skill: [simmer]
  cue: الدجاج ناضج من الداخل.
- do: نضيف البابايا الخضراء 12 دقيقة، ثم السبانخ ونطفئ النار.
  add: [green-papaya 350 g or bottle-gourd (مقشرة ومقطعة), spinach 100 g]
  timer: 12
  cue: تلين القطع.
