title: ديناميت شرمب
aliases: [روبيان ديناميت, جمبري ديناميت, Dynamite Shrimp]
about: روبيان مقرمش يُغلّف بمايونيز حار لحظة التقديم، من أشهر مقبلات مطاعم الخليج.
course: side
serves: 4
minutes: {prep: 20, cook: 10}
picture: fritters orange crescent
steps:
- do: نخلط المايونيز والسريراتشا والعسل والخل.
  add: [mayonnaise 120 g, sriracha 2 tbsp or hot-sauce, honey 1 tbsp, rice-vinegar 1 tsp]
- do: نقلّب الروبيان في البيض والملح، ثم نغلّفه بالنشا.
  add: [shrimp 500 g (مقشر ومنظف), egg 1, salt 0.5 tsp, cornstarch 110 g]
- do: نقليه على دفعات في زيت غزير على 180 درجة 3 دقائق.
  add: [vegetable-oil]
  timer: 3
  skill: [deep-fry]
  cue: يقرمش ويبيضّ لحمه.
- do: نقلّبه في الصلصة وننثر البصل الأخضر.
  add: [green-onion 2]
