title: مومو الدجاج
aliases: [موموز, مومو دارجيلنغ, Chicken Momos]
about: صرر عجين بالبخار تبتية الأصل، انتشرت من دارجيلنغ وسيكيم إلى شوارع الهند كلها.
course: main
serves: 4
minutes: {prep: 60, cook: 24, wait: 30}
equipment: [قدر بخار, نشابة]
picture: dumplings white crescent
steps:
- do: نعجن الدقيق والملح بالماء عجينة متماسكة ملساء، ونغطيها 30 دقيقة.
  group: للعجين
  add: [flour 280 g, salt 0.5 tsp, water 150 ml]
  wait: 30
  skill: [knead]
- do: نخلط الدجاج بالبصل والزنجبيل والثوم والكزبرة الخضراء والزيت والفلفل الأسود والملح.
  group: للحشوة
  add: [minced-chicken 400 g, onion 2 (مفروم ناعمًا), ginger 20 g (مبشور), garlic 3, cilantro 15 g, vegetable-oil 3 tbsp, black-pepper 0.5 tsp, salt 1 tsp]
- do: نفرد العجين دوائر بعرض 8 سم، حوافها أرق من وسطها.
  skill: [roll-dough]
- do: نضع الحشوة في الوسط، ونثني إحدى الحافتين ثنيات متتابعة نلصقها بالأخرى.
  skill: [pleat-dumplings]
- do: نصفّها متباعدة في مصفاة مدهونة بالزيت، ونطهوها بالبخار 12 دقيقة لكل دفعة، ونقدمها مع الصلصة الحارة.
  add: [hot-sauce 4 tbsp optional, vegetable-oil 1 tsp]
  timer: 12
  skill: [steam]
  cue: يلمع العجين وتبلغ حرارة الحشوة 74 درجة.
