title: سمك مكشن
aliases: [مكشن, حوت مكشن, Mukashan Fish]
about: سمك جازان مدفونًا في كشنة كثيرة البصل، يُؤكل مع الخمير.
course: main
serves: 4
minutes: {prep: 15, cook: 40}
equipment: [فرن]
picture: fillet red
steps:
- do: نشوّح البصل في الزيت 10 دقائق.
  add: [onion 4 (شرائح), vegetable-oil 4 tbsp]
  timer: 10
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف الثوم والطماطم والفلفل الحار والبهارات والملح ونطهو 8 دقائق.
  add: [garlic 5, tomato 4 (مفرومة), green-chili 2, cumin 2 tsp, turmeric 0.5 tsp, salt 1.75 tsp]
  timer: 8
  skill: [reduce]
  cue: تتسبك.
- do: ننقل الكشنة إلى صينية وندفن فيها السمك، ونخبزه في فرن مسخَّن إلى 220 درجة 20 دقيقة، ونعصر الليمون.
  add: [kingfish 800 g (شرائح), lemon 1]
  timer: 20
  skill: [bake]
  cue: يتفتت بالشوكة.
