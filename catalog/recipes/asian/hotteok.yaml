title: هوتوك
aliases: [فطائر كورية بالسكر والقرفة, Hotteok]
about: فطائر الشتاء في أسواق كوريا، يذوب سكرها داخلها قطرًا.
course: sweet
serves: 8
minutes: {prep: 25, cook: 14, wait: 70}
picture: pancakes golden disc
steps:
- do: نخلط الدقيق ودقيق الأرز الدبق والخميرة والسكر والملح والماء الدافئ، ونخمّر العجين مغطى 70 دقيقة.
  add: [flour 230 g, glutinous-rice-flour 50 g, yeast 1.5 tsp, sugar 1 tbsp, salt 0.5 tsp, water 210 ml]
  wait: 70
  skill: [proof]
- do: نخلط السكر البني والقرفة والجوز، ونحشو بها كرات العجين بيد مدهونة بالزيت ونغلقها.
  add: [brown-sugar 100 g, cinnamon 1 tsp, walnut 30 g or sunflower-seed (مفروم), vegetable-oil 2 tsp]
  skill: [stuff]
- do: نضعها في الزيت ونكبسها أقراصًا، ونقليها على نار دون المتوسطة 3 دقائق لكل وجه، ونحذر حشوها الحارق.
  add: [vegetable-oil 4 tbsp]
  timer: 3
  skill: [pan-fry]
  cue: تتحمر وتنتفخ قليلًا.
