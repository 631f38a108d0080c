title: شروخ مشوي
aliases: [شروخ, استاكوزا يمنية, Yemeni Grilled Lobster]
about: الشروخ كركند صخري يُصاد في سواحل المهرة وحضرموت ويُشوى مشقوقًا.
course: main
serves: 4
minutes: {prep: 20, cook: 12}
equipment: [شواية]
picture: grill red
steps:
- do: نشق الكركند طوليًا وننزع عرقه ونغسله.
  add: [lobster 1.4 kg (ذيول)]
  skill: [clean-seafood]
- do: نخلط الزيت بالثوم والكمون والفلفل الأحمر والملح وعصير الليمون، وندهنه بمعظم الخليط.
  add: [vegetable-oil 4 tbsp, garlic 4 (مهروس), cumin 1 tsp, kashmiri-chili 2 tsp, salt 1 tsp, lime-juice 3 tbsp]
- do: نشويه ووجهه المشقوق إلى الجمر 4 دقائق.
  timer: 4
  skill: [grill]
  cue: تظهر علامات الشواء.
- do: نقلبه وندهنه بباقي الخليط ونشويه 7 دقائق.
  timer: 7
  skill: [grill]
  cue: تحمر القشرة ويصير داخله أبيض معتمًا.
