title: جاجانغميون
aliases: [جاجانجميون, النودلز السوداء الكورية, Jjajangmyeon]
about: نودلز بصلصة سوداء جاء بها مهاجرو الصين إلى ميناء إنتشون.
course: main
serves: 4
minutes: {prep: 20, cook: 26}
picture: noodles dark
steps:
- do: نشوّح اللحم والبصل والبطاطس والكوسا في الزيت 7 دقائق.
  add: [beef-steak 250 g (مكعبات صغيرة), onion 2 (مكعبات صغيرة), potato 1 (مكعبات صغيرة), zucchini 1 (مكعبات صغيرة), vegetable-oil 3 tbsp]
  timer: 7
  skill: [saute]
  cue: يشف البصل.
- do: نضيف صلصة الفاصوليا السوداء والسكر ونقلّب، ثم الماء ونطهو مغطى على نار هادئة 12 دقيقة.
  add: [black-bean-sauce 5 tbsp (تشونجانغ الكورية), sugar 1 tbsp, water 450 ml]
  timer: 12
  skill: [simmer]
  cue: تلين البطاطس.
- do: نضيف النشا مذابًا في قليل من الماء ونحرّك دقيقة.
  add: [cornstarch 1.5 tbsp]
  timer: 1
  skill: [thicken]
  cue: تثخن الصلصة.
- do: نسلق النودلز 5 دقائق، ونغطيها بالصلصة والخيار.
  add: [noodle 350 g or rice-noodle (غليظة), cucumber 1 (عيدان)]
  timer: 5
  cue: تلين النودلز.
