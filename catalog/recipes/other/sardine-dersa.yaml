title: سردين بالدرسة
aliases: [سردين مقلي جزائري, سردين بالدرسة العاصمية, Sardines with Dersa]
about: سردين موانئ الجزائر، يُفتح ويُدهن بالثوم والكمون والخل قبل قليه.
course: main
serves: 4
minutes: {prep: 30, cook: 15, wait: 30}
picture: fillet golden
steps:
- do: ننزع رؤوس السردين وأحشاءه، ونفتحه ونسحب شوكته ونجففه.
  add: [sardine 1 kg]
  skill: [clean-seafood]
- do: ندق الثوم مع الكمون والبابريكا والشطة والملح والخل، وندهن به السردين ونبرّده 30 دقيقة.
  add: [garlic 6, cumin 2 tsp, paprika 2 tsp, chili-powder 0.5 tsp, salt 1.25 tsp, vinegar 2 tbsp]
  wait: 30
- do: نغلّفه بالدقيق ونقليه على دفعات في الزيت الساخن دقيقتين لكل وجه.
  add: [flour 100 g or rice-flour, vegetable-oil]
  timer: 2
  cue: يصير ذهبيًا مقرمشًا.
