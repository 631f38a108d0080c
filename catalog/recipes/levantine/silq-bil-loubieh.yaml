title: سلق باللوبياء
aliases: [عاصورة, سلق بلوبية, Silq bi Loubieh]
about: سلق ولوبياء بزيت الزيتون، من أطباق الساحل السوري وشمال لبنان.
course: main
serves: 4
minutes: {prep: 15, cook: 30}
picture: beans green
steps:
- do: نقلي البصل في زيت الزيتون 14 دقيقة، ونرفع نصفه للزينة.
  add: [onion 3 (أجنحة), olive-oil 6 tbsp]
  timer: 14
  skill: [pan-fry]
  cue: يصير ذهبيًا داكنًا.
- do: نضيف الثوم والسلق مفرومًا والملح، ونقلّب 8 دقائق.
  add: [garlic 4 (مهروس), chard 800 g, salt 1 tsp]
  timer: 8
  skill: [chop, saute]
  cue: يذبل السلق.
- do: نضيف اللوبيا والكزبرة ونغطي 8 دقائق.
  add: [cooked-black-eyed-pea 450 g, cilantro 0.5 (مفرومة)]
  timer: 8
  skill: [simmer]
  cue: تسخن وتطرى العروق.
- do: نضيف عصير الليمون وننثر البصل.
  add: [lemon-juice 3 tbsp]
