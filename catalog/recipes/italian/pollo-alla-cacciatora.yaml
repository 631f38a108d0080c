title: دجاج كاتشاتوري
aliases: [دجاج الصياد الإيطالي, دجاج كاشياتوري, Chicken Cacciatore]
about: يخنة الصياد التوسكانية، بالطماطم وإكليل الجبل والزيتون.
course: main
serves: 4
minutes: {prep: 15, cook: 60}
picture: stew red
steps:
- do: نتبل الدجاج بالملح والفلفل، ونحمّره في زيت الزيتون على نار متوسطة عالية 10 دقائق.
  add: [chicken-pieces 1.2 kg, salt 1.5 tsp, black-pepper 0.5 tsp, olive-oil 3 tbsp]
  timer: 10
  skill: [brown]
  cue: يصير جلده ذهبيًا.
- do: نضيف البصل والجزر والكرفس والثوم وإكليل الجبل ونقلّب 6 دقائق.
  add: [onion 1 (مفروم), carrot 1 (مفروم), celery 1 (مفروم), garlic 2, fresh-rosemary 2]
  timer: 6
  skill: [saute]
  cue: تلين الخضار.
- do: نضيف الخل والطماطم والماء والزيتون، ونطهو مغطى على نار هادئة 40 دقيقة.
  add: [grape-vinegar 1 tbsp, canned-tomato 400 g, water 120 ml, black-olive 80 g]
  timer: 40
  skill: [stew]
  cue: يكاد اللحم ينفصل عن العظم.
