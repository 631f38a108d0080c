title: سلطة البابايا الخضراء
aliases: [سوم تام, سلطة بابايا تايلندية, Som Tam]
about: سلطة إقليم إيسان، تُرضّ في هاون فخاري ولا تُقلّب.
course: salad
serves: 3
minutes: {prep: 20}
equipment: [هاون]
picture: salad green threads
steps:
- do: نقشر البابايا الخضراء ونبشرها خيوطًا طويلة.
  add: [green-papaya 350 g]
  skill: [grate]
- do: ندق الثوم والفلفل الحار وسكر النخيل والروبيان المجفف، ونضيف صلصة السمك وعصير الليمون الأخضر.
  add: [garlic 2, birds-eye-chili 2, palm-sugar 1.5 tbsp, dried-shrimp 1 tbsp optional, fish-sauce 2 tbsp or coconut-aminos, lime-juice 3 tbsp]
  skill: [pound]
- do: نضيف اللوبيا الطويلة والطماطم الكرزية والبابايا ونرضّها برفق، وننثر الفول السوداني.
  add: [long-bean 40 g (قطع قصيرة), cherry-tomato 8, peanut 30 g optional]
