title: غرانيتا الليمون
aliases: [جرانيتا, ليمون مثلج صقلي, Lemon Granita]
about: مثلجات صقلية التي كانت تُصنع من ثلج جبل إتنا.
course: sweet
serves: 4
minutes: {prep: 15, cook: 4, wait: 180}
picture: ice-cream yellow
steps:
- do: نسخن الماء والسكر على نار متوسطة 4 دقائق، ونتركه يبرد.
  add: [water 500 ml, sugar 170 g]
  timer: 4
  skill: [syrup]
  cue: يذوب السكر ويصفو.
- do: نضيف عصير الليمون وبشره، ونصبه في صينية معدنية.
  add: [lemon-juice 200 ml, lemon-zest 1 tsp]
- do: نجمّده 3 ساعات، ونكشطه بشوكة كلما تجمدت أطرافه.
  wait: 180
  skill: [set]
  cue: يصير بلورات ناعمة كالثلج.
