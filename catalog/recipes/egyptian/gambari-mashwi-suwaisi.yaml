title: جمبري مشوي سويسي
aliases: [جمبري مشوي بقشره, Suez Grilled Shrimp]
about: جمبري كبير يُفتح ظهره ويُشوى بقشره كي يحتفظ بعصارته.
course: main
serves: 4
minutes: {prep: 25, cook: 6, wait: 15}
equipment: [شواية]
picture: grill orange
steps:
- do: نقص قشر الجمبري على طول الظهر، ونسحب العرق الأسود ونشطفه.
  add: [jumbo-shrimp 1 kg]
  skill: [clean-seafood]
- do: ندهن الشقوق بالثوم والكمون والشطة والملح والزيت وعصير الليمون، ونبرّده 15 دقيقة.
  add: [garlic 6 (مهروس), cumin 2 tsp, chili-powder 0.5 tsp, salt 1.25 tsp, vegetable-oil 3 tbsp, lemon-juice 3 tbsp]
  wait: 15
  skill: [marinate]
- do: نشويه على جمر قوي 3 دقائق لكل وجه.
  timer: 3
  skill: [grill]
  cue: يحمرّ القشر ويصير داخله أبيض معتمًا.
