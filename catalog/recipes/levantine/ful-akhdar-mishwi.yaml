title: فول أخضر مشوي
aliases: [فول مشوي بقشره, Roasted Green Fava]
about: قرون الربيع تُشوى بقشرها فينضج حبها ببخاره، وتُفصص باليد.
course: side
serves: 4
minutes: {prep: 5, cook: 20}
equipment: [فرن]
picture: vegetables green
steps:
- do: نغسل قرون الفول ونقلّبها بزيت الزيتون والملح.
  add: [fresh-fava 1 kg (قرون), olive-oil 2 tbsp, salt 1.5 tsp]
- do: نشويها طبقة واحدة في فرن مسخَّن إلى 240 درجة 20 دقيقة.
  timer: 20
  skill: [roast]
  cue: يتبقع القشر بالسواد ويطرى الحب.
- do: نرشّها بالكمون ونقدّمها مع الليمون.
  add: [cumin 1 tsp, lemon 1]
