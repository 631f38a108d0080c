title: سوشي ماكي بالخيار
aliases: [كابا ماكي, هوسوماكي, سوشي نباتي, Kappa Maki]
about: لفافة رفيعة سُميت باسم الكابا، كائن الأنهار المولع بالخيار في حكايات اليابان.
course: side
serves: 4
minutes: {prep: 25}
equipment: [حصيرة سوشي]
picture: sushi green
steps:
- do: نقلّب الأرز المطبوخ دافئًا بالخل والسكر والملح ونهوّيه حتى يفتر.
  add: [cooked-rice 500 g (قصير الحبة), rice-vinegar 3 tbsp, sugar 1 tbsp, salt 0.75 tsp]
- do: نشق الخيار أصابع طويلة وننزع بذوره.
  add: [cucumber 2]
- do: نضع نصف ورقة نوري على الحصيرة، ونفرد طبقة أرز رقيقة تاركين الحافة البعيدة، ونمسح وسطها بالواسابي.
  add: [nori 3, wasabi 1 tsp optional]
- do: نضع الخيار ونلف حتى يلتقي طرفا الأرز، ثم نقطع اللفافة بسكين مبللة.
  skill: [roll-sushi]
