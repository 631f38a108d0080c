title: طاجين القمرون بيل بيل
aliases: [كروفيت بيل بيل, Moroccan Shrimp Pil Pil]
about: روبيان بالثوم والفلفل الحار أخذه شمال المغرب عن إسبانيا وزاد عليه الطماطم والكمون.
course: main
serves: 3
minutes: {prep: 10, cook: 16}
picture: tagine red
steps:
- do: نشوّح الثوم والفلفل المجروش في زيت الزيتون على نار متوسطة دقيقة واحدة.
  add: [garlic 6 (شرائح), chili-flakes 0.5 tsp, olive-oil 5 tbsp]
  timer: 1
  skill: [saute]
  cue: تفوح رائحة الثوم دون أن يسمرّ.
- do: نضيف الطماطم والبهارات والملح ونطهو 10 دقائق.
  add: [tomato 3 (مبشورة), paprika 1 tsp, cumin 1 tsp, salt 0.75 tsp]
  timer: 10
  skill: [reduce]
  cue: يظهر الزيت على الصلصة.
- do: نضيف الروبيان والكزبرة الخضراء ونطهو 5 دقائق، ونقدمه وهو يغلي.
  add: [shrimp 500 g (مقشر), cilantro 0.25 (مفرومة)]
  timer: 5
  cue: يتورد الروبيان ويتقوس.
