title: التكتوكة المغربية
aliases: [تكتوكة, Taktouka]
about: فلفل أخضر مشوي يُطبخ مع الطماطم والثوم، ويرافق السمك والمشاوي.
course: salad
labels: [classic]
serves: 4
minutes: {prep: 20, cook: 40, wait: 10}
equipment: [فرن]
picture: dip red
steps:
- do: نشوي الفلفل الرومي تحت شواية الفرن 15 دقيقة مع تقليبه.
  add: [green-bell-pepper 4]
  timer: 15
  skill: [broil]
  cue: تسودّ قشرته.
- do: نغطيه 10 دقائق، ثم نقشّره وننزع بذوره ونقطعه.
  wait: 10
- do: نطهو الطماطم مع زيت الزيتون والثوم والبهارات والملح 15 دقيقة.
  add: [tomato 5 (مقشرة ومفرومة), olive-oil 4 tbsp, garlic 3, paprika 2 tsp, cumin 1 tsp, salt 0.75 tsp]
  timer: 15
  skill: [reduce]
  cue: تذوب الطماطم.
- do: نضيف الفلفل الرومي والبقدونس ونقلّب 10 دقائق.
  add: [parsley 0.25 (مفروم)]
  timer: 10
  cue: لا يبقى ماء في المقلاة.
