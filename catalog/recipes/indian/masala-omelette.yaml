title: أومليت ماسالا
aliases: [عجة هندية, اومليت هندي, Masala Omelette]
about: عجة رقيقة يدخلها البصل نيئًا فيبقى مقرمشًا، فطور القطارات الهندية.
course: breakfast
serves: 2
minutes: {prep: 8, cook: 8}
picture: omelette yellow
steps:
- do: نخفق البيض مع الكركم والشطة والملح.
  add: [egg 4, turmeric pinch, chili-powder 0.25 tsp, salt 0.5 tsp]
  skill: [whisk]
- do: نضيف البصل الأحمر والطماطم والفلفل الأخضر والكزبرة الخضراء مفرومة ناعمًا.
  add: [red-onion 0.5, tomato 0.5, green-chili 1, cilantro 10 g]
- do: نصب نصف الخليط في نصف الزيت على نار متوسطة، ونطهوه دقيقتين لكل وجه، ونكرر بالباقي.
  add: [vegetable-oil 1.5 tbsp]
  timer: 2
  skill: [pan-fry]
  cue: يتماسك الوسط وتتحمّر الحواف.
