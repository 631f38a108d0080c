title: باستا بالتونة على الطريقة الإيطالية
aliases: [مكرونة بالتونة والطماطم, Pasta al Tonno]
about: غداء طلاب الجامعات في إيطاليا، يُطبخ معظمه من المعلبات.
course: main
serves: 4
minutes: {prep: 10, cook: 25}
picture: short-pasta red
steps:
- do: نشوّح البصل في زيت الزيتون على نار متوسطة 5 دقائق.
  add: [onion 1 (مفروم), olive-oil 3 tbsp]
  timer: 5
  skill: [saute]
  cue: يصير شفافًا.
- do: نضيف الطماطم والقبار والملح ونطهو 12 دقيقة.
  add: [canned-tomato 400 g (مهروسة), caper 1 tbsp, salt 0.5 tsp]
  timer: 12
  skill: [reduce]
  cue: تثخن الصلصة.
- do: نسلق المعكرونة في ماء مغلي مملح 10 دقائق.
  add: [penne 400 g or gluten-free-pasta, water, salt]
  timer: 10
  skill: [boil-pasta]
  cue: تلين وتبقى متماسكة.
- do: نقلّبها في الصلصة مع التونة والبقدونس وقليل من ماء السلق.
  add: [canned-tuna 240 g (مصفاة), parsley 2 tbsp (مفروم)]
