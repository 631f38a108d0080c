title: مكرونة بالصلصة المصرية
aliases: [مكرونة حمرا, مكرونة حمراء, Egyptian Red Sauce Pasta]
about: معكرونة كل يوم، صلصتها مسبّكة بالبصل والثوم والبهارات بلا أعشاب.
course: side
labels: [classic, kids]
serves: 4
minutes: {prep: 10, cook: 35}
picture: short-pasta red
steps:
- do: نشوّح البصل والثوم في الزيت 6 دقائق.
  add: [onion 1 (مبشور), garlic 3 (مهروس), vegetable-oil 3 tbsp]
  timer: 6
  skill: [saute]
  cue: يصفرّ البصل.
- do: نضيف معجون الطماطم والطماطم والسكر والملح والبهارات، ونسبّكها 18 دقيقة.
  add: [tomato-paste 2 tbsp, tomato 5 (معصورة), sugar 0.5 tsp, salt 1.25 tsp, mixed-spice 0.5 tsp]
  timer: 18
  skill: [reduce]
  cue: يظهر الزيت على الوجه.
- do: نسلق المعكرونة في ماء مغلي مع الملح 10 دقائق، ثم نصفيها ونقلّبها في الصلصة.
  add: [penne 400 g or gluten-free-pasta, salt 2 tsp]
  timer: 10
  skill: [boil-pasta]
  cue: تلين وتبقى متماسكة.
