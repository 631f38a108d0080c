title: سلطة الكاني
aliases: [سلطة كراب, سلطة الكرانشي اليابانية, Kani Salad]
about: سلطة مطاعم السوشي، تُنسّل فيها أصابع السوريمي خيوطًا.
course: salad
serves: 4
minutes: {prep: 15, cook: 3}
picture: salad orange threads
steps:
- do: نحمّص البانكو في مقلاة جافة 3 دقائق.
  add: [panko 25 g optional]
  timer: 3
  skill: [toast]
  cue: يصير ذهبيًا.
- do: ننسّل السوريمي، ونقطع الخيار والجزر والمانجو عيدانًا.
  add: [surimi 250 g, cucumber 2, carrot 1, mango 0.5]
  skill: [chop]
- do: نقلّبها بالمايونيز والخل والسريراتشا، وننثر البانكو عند التقديم.
  add: [mayonnaise 4 tbsp or vegan-mayonnaise, rice-vinegar 2 tsp, sriracha 1 tsp optional]
  skill: [dress]
