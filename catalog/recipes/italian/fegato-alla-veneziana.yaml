title: كبدة بالبصل على طريقة البندقية
aliases: [كبدة فينيسية, Fegato alla Veneziana]
about: يساوي البصل فيها الكبدة وزنًا، فتلطّف حلاوته طعمها.
course: main
serves: 4
minutes: {prep: 15, cook: 30}
picture: saute brown
steps:
- do: نطهو البصل في زيت الزيتون والماء مغطى على نار هادئة 20 دقيقة.
  add: [onion 500 g (شرائح رقيقة), olive-oil 5 tbsp, water 60 ml]
  timer: 20
  skill: [simmer]
  cue: يطرى تمامًا دون أن يسمرّ.
- do: نرفع النار ونضيف الكبدة والخل، ونقلّب 6 دقائق.
  add: [liver 500 g (عجل شرائط رقيقة), grape-vinegar 1 tbsp]
  timer: 6
  skill: [saute]
  cue: لا أثر للون الوردي وتبقى طرية.
- do: نطفئ النار ونضيف الملح والفلفل والبقدونس.
  add: [salt 1 tsp, black-pepper 0.5 tsp, parsley 2 tbsp (مفروم)]
