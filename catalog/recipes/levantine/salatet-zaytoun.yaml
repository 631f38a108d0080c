title: سلطة الزيتون الحلبية
aliases: [سلطة زيتون بدبس الرمان, Aleppo Olive Salad]
about: زيتون أخضر مع دبس الرمان ودبس الفليفلة، من مازة حلب.
course: salad
serves: 4
minutes: {prep: 15}
picture: salad green
steps:
- do: نشطف الزيتون ونقطّعه حلقات.
  add: [green-olive 250 g (بلا نوى)]
  skill: [chop]
- do: نفرم الطماطم والبصل الأخضر والبقدونس ونضيفها مع الجوز.
  add: [tomato 1, green-onion 3, parsley 0.5, walnut 40 g optional]
- do: نقلّبها بدبس الرمان ومعجون الفلفل وزيت الزيتون.
  add: [pomegranate-molasses 2 tbsp, pepper-paste 1 tsp, olive-oil 3 tbsp]
  skill: [dress]
