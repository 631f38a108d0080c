title: بيكاتا الدجاج بالليمون
aliases: [بيكاتا فراخ, دجاج بالليمون والقبار, Chicken Piccata]
about: شرائح رقيقة على طريقة ميلانو، تُصنع صلصتها في المقلاة نفسها.
course: main
serves: 4
minutes: {prep: 15, cook: 18}
picture: cutlet yellow
steps:
- do: ندق الدجاج بسمك 7 مم، ونملّحه ونمرره في الدقيق وننفضه.
  add: [chicken-breast 600 g (شرائح), salt 0.75 tsp, flour 40 g or rice-flour]
  skill: [pound]
- do: نقليه في زيت الزيتون على نار متوسطة عالية 3 دقائق لكل وجه ونرفعه.
  add: [olive-oil 3 tbsp]
  timer: 3
  skill: [pan-fry]
  cue: يصير ذهبيًا ولا أثر للون الوردي.
- do: نصب المرق وعصير الليمون والقبار ونكشط القاع، ونغلي 4 دقائق.
  add: [chicken-stock 200 ml, lemon-juice 4 tbsp, caper 2 tbsp]
  timer: 4
  skill: [reduce]
  cue: ينقص السائل إلى النصف.
- do: نطفئ النار ونحرك الزبدة في الصلصة، ونعيد الدجاج ونرش البقدونس.
  add: [butter 40 g or vegan-butter, parsley 2 tbsp (مفروم)]
