title: بامية بالزيت
aliases: [بامية قاطعة, Bamia bi Zeit]
about: بامية بلا لحم من أطباق الزيت الصيفية، تُقدَّم بحرارة الغرفة.
course: side
serves: 4
minutes: {prep: 20, cook: 38}
picture: vegetables red
steps:
- do: نقلّم البامية ونقلّبها في زيت الزيتون على نار قوية 8 دقائق ثم نرفعها.
  add: [okra 500 g, olive-oil 6 tbsp]
  timer: 8
  skill: [pan-fry]
  cue: تتورد قليلًا.
- do: نذبّل في الزيت نفسه البصل والثوم والكزبرة 6 دقائق.
  add: [pearl-onion 150 g, garlic 6 (شرائح), cilantro 1 (مفرومة)]
  timer: 6
  skill: [saute]
  cue: يلين البصل.
- do: نعيد البامية ونضيف الطماطم ودبس الرمان والملح والماء، ونطهو مغطى على نار هادئة 22 دقيقة.
  add: [tomato 4 (مفرومة), pomegranate-molasses 1 tbsp, salt 1 tsp, water 0.5 cup]
  timer: 22
  skill: [stew]
  cue: يطفو الزيت على الصلصة.
