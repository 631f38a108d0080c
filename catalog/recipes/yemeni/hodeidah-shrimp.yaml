title: جمبري ناشف يمني
aliases: [جمبري مقلقل, عقدة جمبري, مقلقل روبيان, Yemeni Dry Shrimp]
about: روبيان البحر الأحمر مقلّبًا في كشنة حارة جافة، كما تقدمه مطاعم الحديدة.
course: main
serves: 4
minutes: {prep: 15, cook: 18}
picture: saute red
steps:
- do: نشوّح البصل في الزيت 6 دقائق.
  add: [onion 2 (مفروم), vegetable-oil 4 tbsp]
  timer: 6
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف الثوم والطماطم والفلفل الحار والبهارات والملح ونقلب 7 دقائق.
  add: [garlic 5, tomato 2 (مفرومة), green-chili 2, cumin 2 tsp, paprika 2 tsp, salt 1 tsp]
  timer: 7
  skill: [reduce]
  cue: يجف ماء الطماطم.
- do: نضيف الروبيان ونقلبه على نار عالية 5 دقائق.
  add: [shrimp 600 g (مقشر)]
  timer: 5
  skill: [saute]
  cue: يصير ورديًا معتمًا.
- do: نعصر الليمون وننثر الكزبرة الخضراء.
  add: [lime 1, cilantro 0.25]
