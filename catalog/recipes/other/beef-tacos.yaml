title: تاكو باللحم
aliases: [تاكوس, تاكو مكسيكي, Beef Tacos]
about: أقراص ذرة صغيرة تُملأ باللحم المتبل وتُؤكل باليد.
course: main
serves: 4
minutes: {prep: 15, cook: 22}
picture: sandwich yellow triangle
steps:
- do: نحمّر اللحم والبصل 10 دقائق.
  add: [minced-beef 500 g, onion 1 (مفروم)]
  timer: 10
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نضيف معجون الطماطم والكمون والبابريكا والشطة والملح والماء ونطبخه 8 دقائق.
  add: [tomato-paste 2 tbsp, cumin 2 tsp, paprika 2 tsp, chili-powder 0.5 tsp, salt 1 tsp, water 0.5 cup]
  timer: 8
  cue: تغلّف الصلصة اللحم.
- do: نسخّن التورتيلا في مقلاة جافة، ونملؤها باللحم والخس والطماطم والجبن ونعصر الليمون.
  add: [corn-tortilla 8, iceberg-lettuce 0.25, tomato 2 (مكعبات صغيرة), cheddar 80 g optional, lime 1]
