title: سلطعون ماسالا
aliases: [كابوريا ماسالا, قبقب ماسالا, Nandu Crab Masala]
about: سلطعون بالفلفل الأسود والشمر على طريقة ساحل تاميل نادو.
course: main
serves: 4
minutes: {prep: 30, cook: 35}
equipment: [خلاط]
picture: curry brown
steps:
- do: ننزع درقة السلطعون وخياشيمه ونغسله، ونقسمه أنصافًا ونشرخ مخالبه.
  add: [crab 1.2 kg]
  skill: [clean-seafood]
- do: نطحن جوز الهند والشمر والكمون والفلفل الأسود مع الماء.
  add: [coconut 60 g (مبشور), fennel-seed 2 tsp, cumin-seed 1 tsp, black-peppercorn 2 tsp, water 1.25 cup]
  skill: [blend]
- do: نشوّح البصل وورق الكاري ومعجون الزنجبيل والثوم في الزيت، ثم نضيف الطماطم والبهارات والملح، ويستغرق ذلك كله 15 دقيقة.
  add: [onion 2 (مفروم), curry-leaf 15, ginger-garlic-paste 1.5 tbsp, vegetable-oil 4 tbsp, tomato 2 (مفرومة), coriander 1 tbsp, turmeric 0.5 tsp, salt 1.25 tsp]
  timer: 15
  skill: [bhuna]
  cue: ينفصل الزيت.
- do: نضيف السلطعون والخليط المطحون، ونطهو على نار متوسطة 18 دقيقة، مغطى في نصفها الأول.
  timer: 18
  skill: [simmer]
  cue: تحمرّ القشرة ويبيضّ اللحم.
