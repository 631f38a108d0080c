title: تونة بالكشنة
aliases: [تونة يمنية, تونة مطبوخة, حمسة تونة, تونة بالبصل والطماطم, Yemeni Tuna Skillet]
about: تونة معلبة تُقلَّب مع البصل والبسباس، عشاء الطلاب والمسافرين في اليمن.
course: breakfast
serves: 3
minutes: {prep: 8, cook: 12}
picture: saute red
steps:
- do: نشوّح البصل والفلفل الحار في الزيت 4 دقائق.
  add: [onion 1 (مفروم), green-chili 2, vegetable-oil 2 tbsp]
  timer: 4
  skill: [saute]
  cue: يذبل البصل.
- do: نضيف الطماطم والثوم والكمون والملح ونطهو 5 دقائق.
  add: [tomato 2 (مفرومة), garlic 2, cumin 1 tsp, salt 0.25 tsp]
  timer: 5
  skill: [reduce]
  cue: تذوب الطماطم.
- do: نضيف التونة ونقلب 3 دقائق، ونعصر الليمون.
  add: [canned-tuna 2 (مصفاة), lime 1]
  timer: 3
  skill: [saute]
  cue: تسخن وتجف.
