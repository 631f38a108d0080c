title: باذنجان حيدر آبادي
aliases: [بغاري بينغن, Baghare Baingan]
about: باذنجان صغير في صلصة فول سوداني وسمسم حامضة، يُقدّم في ولائم حيدر آباد.
course: side
serves: 4
minutes: {prep: 20, cook: 45}
equipment: [خلاط]
picture: curry brown oval
steps:
- do: نحمّص الفول السوداني والسمسم وجوز الهند والكزبرة الحب 5 دقائق على نار هادئة.
  add: [peanut 50 g or sunflower-seed, sesame 2 tbsp or melon-seed, desiccated-coconut 3 tbsp, coriander-seed 1 tbsp]
  timer: 5
  skill: [toast]
  cue: تصير ذهبية.
- do: نطحنها مع البصل والتمر الهندي والماء.
  add: [onion 1, tamarind 25 g (بلا بذور), water 0.75 cup]
  skill: [blend]
- do: نشق الباذنجان متصالبًا ونبقي أعناقه، ونقليه في الزيت 10 دقائق ونرفعه.
  add: [baby-eggplant 500 g, vegetable-oil 5 tbsp]
  timer: 10
  skill: [pan-fry]
  cue: يتجعد قشره.
- do: نضع في الزيت الكمون وورق الكاري، ثم المعجون ومعجون الزنجبيل والثوم والبهارات، ونقلّب 10 دقائق.
  add: [cumin-seed 1 tsp, curry-leaf 10, ginger-garlic-paste 1 tbsp, kashmiri-chili 2 tsp, turmeric 0.5 tsp]
  timer: 10
  skill: [bhuna]
  cue: ينفصل الزيت.
- do: نضيف الباذنجان والماء والملح ونغطي على نار هادئة 18 دقيقة.
  add: [water 1.25 cup, salt 1.25 tsp]
  timer: 18
  skill: [simmer]
  cue: يطرى حتى العنق.
