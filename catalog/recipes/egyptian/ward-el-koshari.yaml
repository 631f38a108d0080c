title: ورد الكشري
aliases: [بصل الكشري المقرمش, تقلية الكشري, Koshari Crispy Onions]
about: هكذا يسمي عمال الكشري البصل المقلي، ويُحفظ زيته للأرز والصلصة.
course: side
serves: 8
minutes: {prep: 15, cook: 24, wait: 20}
picture: fries brown threads
steps:
- do: نقطّع البصل شرائح رفيعة متساوية، وننشره على فوطة 20 دقيقة.
  add: [onion 5]
  wait: 20
  skill: [chop]
- do: نقلّبه بالنشا قبل القلي مباشرة وننفضه.
  add: [cornstarch 3 tbsp]
- do: نقليه على دفعتين في زيت غزير على 165 درجة 12 دقيقة لكل دفعة.
  add: [vegetable-oil]
  timer: 12
  skill: [deep-fry]
  cue: يصير ذهبيًا، فهو يغمق بعد رفعه.
- do: نفرده على ورق حتى يبرد ويقرمش، ثم نرشه بالملح.
  add: [salt 0.5 tsp]
