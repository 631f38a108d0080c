title: روتي الموز التايلندي
aliases: [بان كيك الموز التايلندي, Thai Banana Roti]
about: حلوى عربات الباعة المسلمين في تايلاند، تُمط عجينتها حتى تشف.
course: sweet
serves: 6
minutes: {prep: 35, cook: 24, wait: 120}
picture: turnovers golden square
steps:
- do: نعجن الدقيق والماء والسكر والملح حتى تنعم العجينة، ونكوّرها وندهنها بالزيت ونغطيها ساعتين.
  add: [flour 260 g, water 155 ml, sugar 1 tbsp, salt 0.5 tsp, vegetable-oil 3 tbsp]
  wait: 120
  skill: [knead]
- do: نخلط الموز بالبيض، ونمط كل كرة على سطح مدهون بالزيت حتى تشف.
  add: [banana 4 (دوائر), egg 2 optional, vegetable-oil 1 tbsp]
  skill: [stretch-dough]
- do: نضع الحشوة في وسطها ونطويها مربعًا، ونقليها في الزبدة دقيقتين لكل وجه.
  add: [butter 50 g or coconut-oil]
  timer: 2
  skill: [pan-fry]
  cue: تتقرمش وتتماسك الحشوة.
- do: نقطعها مربعات ونسقيها بالحليب المكثف.
  add: [condensed-milk 6 tbsp or condensed-coconut-milk]
