title: صالونة دجاج إماراتية
aliases: [صالونة دياي, صالونة دجاج خليجية, Emirati Chicken Salona]
about: مرق البيت الإماراتي اليومي، بالبزار واللومي والخضار الكبيرة.
course: main
serves: 4
minutes: {prep: 15, cook: 55}
picture: stew orange
steps:
- do: نشوّح البصل في الزيت 7 دقائق.
  add: [onion 2 (مفروم), vegetable-oil 3 tbsp]
  timer: 7
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف الدجاج والثوم والزنجبيل والبهارات ونقلب 7 دقائق.
  add: [chicken-pieces 1 kg, garlic 4, ginger 10 g, gulf-spice 1 tbsp, turmeric 1 tsp]
  timer: 7
  skill: [brown]
  cue: يتغير لون الدجاج.
- do: نضيف الطماطم ومعجونها والبطاطس والجزر واللومي والملح والماء، ونطهو 25 دقيقة.
  add: [tomato 2 (مفرومة), tomato-paste 2 tbsp, potato 2 (أرباع), carrot 1 (دوائر سميكة), dried-lime 2, salt 2 tsp, water 1 l]
  timer: 25
  skill: [stew]
  cue: تبدأ البطاطس تلين.
- do: نضيف الكوسا والكزبرة الخضراء ونطهو 15 دقيقة.
  add: [zucchini 1 (قطع كبيرة), cilantro 0.5]
  timer: 15
  skill: [simmer]
  cue: ينفصل الدجاج عن العظم.
