title: يخنة دجاج كيرلا
aliases: [إشتو, ستو الدجاج بحليب جوز الهند, Kerala Chicken Stew]
about: يخنة بيضاء بحليب جوز الهند والبهارات الصحيحة، تؤكل صباح الأعياد في كيرلا.
course: main
serves: 4
minutes: {prep: 20, cook: 40}
picture: stew white
steps:
- do: نسخّن زيت جوز الهند مع البهارات، ونشوّح البصل والزنجبيل والفلفل الأخضر وورق الكاري 5 دقائق.
  add: [coconut-oil 3 tbsp, cardamom 4, clove 4, cinnamon-stick 1, black-peppercorn 1 tsp, onion 2 (شرائح), ginger 25 g (أعواد), green-chili 3 (مشقوق), curry-leaf 12]
  timer: 5
  skill: [saute]
  cue: يذبل البصل دون أن يتلوّن.
- do: نضيف الدجاج والبطاطس والجزر والملح ونقلّب 4 دقائق.
  add: [chicken-pieces 750 g (صغيرة), potato 2 (مكعبات), carrot 1 (مقطع), salt 1.75 tsp]
  timer: 4
  cue: يبيضّ سطح الدجاج.
- do: نصب الماء ونصف حليب جوز الهند، ونغطي على نار هادئة 25 دقيقة.
  add: [water 1.25 cup, coconut-milk 400 ml]
  timer: 25
  skill: [stew]
  cue: تلين البطاطس ولا أثر للون الوردي في الدجاج.
- do: نهرس بعض البطاطس في المرق، ونضيف باقي حليب جوز الهند ونسخّن 3 دقائق.
  timer: 3
  cue: يتصاعد البخار دون غليان.
