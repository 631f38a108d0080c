title: سوشي فوتوماكي
aliases: [لفائف السوشي السميكة, Futomaki]
about: لفافة غليظة بحشوات مطبوخة، تؤكل كاملة دون تقطيع في عيد سيتسوبون.
course: main
serves: 4
minutes: {prep: 40, cook: 16}
equipment: [حصيرة سوشي]
picture: sushi dark
steps:
- do: نطهو الفطر والجزر في الماء وصلصة الصويا والسكر 12 دقيقة.
  add: [shiitake 100 g (طازج شرائح), carrot 1 (عيدان), water 120 ml, soy-sauce 1.5 tbsp or coconut-aminos, sugar 1 tbsp]
  timer: 12
  skill: [simmer]
  cue: يجف السائل.
- do: نخفق البيض بالسكر ونطهوه في الزيت قرصًا سميكًا 4 دقائق، ونقطعه أصابع.
  add: [egg 3, sugar 2 tsp, vegetable-oil 1 tsp]
  timer: 4
  cue: يتماسك قلبه.
- do: نتبل الأرز المطبوخ دافئًا بالخل والسكر والملح، ونفرده فاترًا على النوري إلا حافته البعيدة.
  add: [cooked-rice 750 g (قصير الحبة), rice-vinegar 4 tbsp, sugar 1.5 tbsp, salt 1 tsp, nori 4]
- do: نرص الحشوات والخيار، ونمسكها بالأصابع ونلف بحركة واحدة، ثم نقطعها شرائح.
  add: [cucumber 1 (أصابع)]
  skill: [roll-sushi]
