title: كبدة إسكندراني
aliases: [كبدة اسكندرانية, ساندويتش كبدة, Alexandrian Liver]
about: شرائح كبدة صغيرة تُقلّب سريعًا بالثوم والكمون والفلفل الحار على عربات الإسكندرية.
course: main
labels: [classic]
serves: 4
minutes: {prep: 15, cook: 8, wait: 15}
picture: saute dark
steps:
- do: نتبّل الكبدة بنصف الثوم والخل والكمون والكزبرة والفلفل الأسود، ونتركها 15 دقيقة.
  add: [liver 500 g (شرائح صغيرة رفيعة), garlic 8 (مهروس), vinegar 1 tbsp, cumin 2 tsp, coriander 1 tsp, black-pepper 0.5 tsp]
  wait: 15
  skill: [marinate]
- do: نسخّن الزيت جيدًا في مقلاة واسعة، ونقلّب الكبدة على نار عالية 5 دقائق.
  add: [vegetable-oil 4 tbsp]
  timer: 5
  skill: [saute]
  cue: يتغير لونها كله ولا يخرج منها دم.
- do: نضيف باقي الثوم والفلفل الحار والفلفل الرومي والملح، ونقلّب دقيقتين.
  add: [green-chili 3 (حلقات), green-bell-pepper 1 (شرائح), salt 1 tsp]
  timer: 2
  cue: يذبل الفلفل والكبدة ناضجة من الداخل.
- do: نطفئ النار ونعصر عليها الليمون.
  add: [lemon 1]
