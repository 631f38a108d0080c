title: سلطة الشنكليش
aliases: [شنكليش بالبندورة, جعيفورة, Shanklish Salad]
about: جبن معتق من عكار والساحل السوري، يُفتَّت مع البصل والطماطم.
course: salad
serves: 4
minutes: {prep: 10}
picture: salad white
steps:
- do: نفتت الشنكليش بالشوكة في صحن.
  add: [shanklish 150 g]
  skill: [mash]
- do: نفرم الطماطم والبصل والبقدونس ناعمًا ونضعها فوقه.
  add: [tomato 2, onion 1, parsley 0.25]
  skill: [chop]
- do: نسكب زيت الزيتون ونقلّب عند الأكل.
  add: [olive-oil 4 tbsp]
  skill: [dress]
