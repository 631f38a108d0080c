title: دجاج كاتسو
aliases: [تشيكن كاتسو, بانيه ياباني, Chicken Katsu]
about: قشرته من رقائق البانكو الخشنة، ويقدم مقطعًا بجانب ملفوف نيء.
course: main
serves: 4
minutes: {prep: 20, cook: 14}
picture: cutlet golden
steps:
- do: نرقق الدجاج إلى سماكة 1.5 سم ونتبله بالملح والفلفل الأسود.
  add: [chicken-breast 600 g, salt 1 tsp, black-pepper 0.25 tsp]
- do: نمرره في الدقيق ثم البيض ثم البانكو.
  add: [flour 50 g or rice-flour, egg 2 (مخفوق), panko 120 g or gluten-free-breadcrumb]
  skill: [bread-coat]
- do: نقليه في الزيت على 170 درجة 3 دقائق لكل وجه ونصفيه على شبك.
  add: [vegetable-oil (للقلي)]
  timer: 3
  skill: [deep-fry]
  cue: ذهبي ولا أثر للون الوردي.
- do: نقطعه أصابع ونقدمه مع الملفوف وصلصة التونكاتسو.
  add: [cabbage 200 g (خيوط), tonkatsu-sauce 4 tbsp optional]
