title: بيتشي بصلصة الثوم والطماطم
aliases: [باستا بيتشي اليدوية, Pici all'Aglione]
about: خيوط غليظة من ريف سيينا تُفتل باليد واحدًا واحدًا بلا بيض.
course: main
serves: 4
minutes: {prep: 55, cook: 40, wait: 30}
picture: long-pasta red
steps:
- do: نعجن الدقيق والماء وزيت الزيتون حتى تنعم العجينة، ونغطيها 30 دقيقة.
  group: للعجين
  add: [flour 400 g, water 200 ml, olive-oil 1 tbsp]
  wait: 30
  skill: [knead]
- do: نفردها بسمك 1 سم ونقطعها شرائط، ونفتل كل شريط خيطًا بسمك 3 مم ونمرره في السميد.
  add: [fine-semolina 50 g]
  skill: [fresh-pasta]
- do: نطهو الثوم في زيت الزيتون مع رشة ماء على أهدأ نار 10 دقائق.
  group: للصلصة
  add: [garlic 8 (مهروس), olive-oil 5 tbsp]
  timer: 10
  cue: يذوب دون أن يتلون.
- do: نضيف الطماطم والملح ونطهو 20 دقيقة.
  add: [canned-tomato 600 g (مهروسة), salt 1 tsp]
  timer: 20
  skill: [reduce]
  cue: تثخن الصلصة.
- do: نسلق الخيوط في ماء مغلي مملح 6 دقائق ونقلّبها في الصلصة.
  timer: 6
  skill: [boil-pasta]
  cue: تنضج وتبقى مطاطة قليلًا.
