title: بيني أرابياتا
aliases: [مكرونة ارابياتا, باستا حمراء حارة, Penne Arrabbiata]
about: معكرونة من روما معنى اسمها الغاضبة، لحرارة فلفلها.
course: main
labels: [classic]
serves: 4
minutes: {prep: 10, cook: 25}
picture: short-pasta red
steps:
- do: نشوّح الثوم والفلفل المجروش في زيت الزيتون على نار هادئة دقيقتين.
  add: [garlic 3 (شرائح), chili-flakes 1.5 tsp, olive-oil 4 tbsp]
  timer: 2
  skill: [saute]
  cue: يصفرّ الثوم.
- do: نضيف الطماطم والملح ونطهو على نار متوسطة 15 دقيقة.
  add: [canned-tomato 600 g (مهروسة), salt 0.75 tsp]
  timer: 15
  skill: [reduce]
  cue: تثخن الصلصة.
- do: في الأثناء نسلق المعكرونة في ماء مغلي مملح 10 دقائق.
  add: [penne 400 g or gluten-free-pasta, water, salt]
  timer: 10
  skill: [boil-pasta]
  cue: تلين وتبقى متماسكة.
- do: نقلّبها في الصلصة مع قليل من ماء السلق، ونرش البقدونس والبيكورينو.
  add: [parsley 2 tbsp (مفروم), pecorino 40 g optional]
