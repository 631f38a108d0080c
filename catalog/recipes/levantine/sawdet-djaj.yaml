title: سودة دجاج بدبس الرمان
aliases: [كبدة دجاج بدبس الرمان, قصبة دجاج, Sawdet Djej]
about: مازة ساخنة تلمع فيها الكبدة بدبس الرمان والثوم.
course: side
serves: 4
minutes: {prep: 10, cook: 12}
picture: saute dark
steps:
- do: ننظف الكبدة من العروق ونجففها.
  add: [chicken-liver 500 g]
- do: نحمّرها في زيت الزيتون على نار قوية 7 دقائق مع البهارات والملح.
  add: [olive-oil 3 tbsp, seven-spice 1 tsp, salt 0.75 tsp]
  timer: 7
  skill: [brown]
  cue: تتحمر من كل جهة.
- do: نضيف الثوم ودبس الرمان وعصير الليمون، ونقلّب 4 دقائق.
  add: [garlic 5 (مهروس), pomegranate-molasses 3 tbsp, lemon-juice 1 tbsp]
  timer: 4
  skill: [reduce]
  cue: تثخن الصلصة ويبلغ داخلها 74 درجة.
