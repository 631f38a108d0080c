title: مقلقل دجاج
aliases: [حمسة دجاج, دجاج صغار, مقلقل فراخ, Chicken Muqalqal]
about: قطع دجاج صغيرة تُقلَّب على نار عالية مع الفلفل والطماطم، وتؤكل بالخبز.
course: main
serves: 4
minutes: {prep: 15, cook: 20}
picture: saute orange
steps:
- do: نسخّن الزيت جيدًا في مقلاة واسعة، ونحمّر الدجاج على نار عالية 6 دقائق.
  add: [vegetable-oil 3 tbsp, chicken-breast 600 g (مكعبات صغيرة)]
  timer: 6
  skill: [brown]
  cue: تتلون أطرافه.
- do: نضيف البصل والفلفل الرومي والفلفل الحار والثوم، ونقلّب 5 دقائق.
  add: [onion 2 (شرائح), bell-pepper 2 (مكعبات), green-chili 1 optional, garlic 3 (مهروس)]
  timer: 5
  skill: [saute]
  cue: يذبل البصل ويبقى الفلفل متماسكًا.
- do: نضيف الطماطم والكمون والفلفل الأسود واللومي المطحون والملح، ونطهو بلا غطاء 7 دقائق.
  add: [tomato 2 (مكعبات), cumin 1 tsp, black-pepper 0.5 tsp, ground-dried-lime 0.5 tsp, salt 1 tsp]
  timer: 7
  skill: [reduce]
  cue: يجف معظم السائل ويبلغ الدجاج 74 درجة.
- do: نقدمه ساخنًا مع الخبز.
  add: [pita 4 optional]
