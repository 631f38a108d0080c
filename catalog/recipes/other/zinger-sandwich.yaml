title: ساندويتش زنجر
aliases: [زنجر, برجر دجاج مقرمش حار, Zinger Sandwich]
about: صدر دجاج حار تتكون رقائق قشرته من غمسه في الماء البارد بين طبقتي دقيق.
course: main
labels: [classic]
serves: 4
minutes: {prep: 25, cook: 15, wait: 120}
picture: sandwich golden
steps:
- do: نشطر الصدور شرائح، ونتبّلها بالصلصة الحارة والخل والثوم والملح ونبرّدها ساعتين.
  add: [chicken-breast 500 g, hot-sauce 3 tbsp, vinegar 1 tbsp, garlic-powder 1 tsp, salt 0.75 tsp]
  wait: 120
  skill: [marinate]
- do: نخلط الدقيق والنشا والشطة والملح، ونغلّف الدجاج ثم نغمسه في ماء مثلج ونغلّفه ثانية وننفضه.
  add: [flour 220 g or gluten-free-flour, cornstarch 60 g, chili-powder 1.5 tsp, salt 0.75 tsp]
- do: نقليه على دفعتين في زيت غزير على 175 درجة 7 دقائق.
  add: [vegetable-oil]
  timer: 7
  skill: [deep-fry]
  cue: يقرمش ويبلغ 74 درجة.
- do: نضعه في الخبز مع المايونيز والخس.
  add: [burger-bun 4 or gluten-free-bread 8, mayonnaise 4 tbsp or vegan-mayonnaise, iceberg-lettuce 0.25 (شرائط)]
