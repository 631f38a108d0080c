title: مليحية
aliases: [مليحية الشمال, مليحي, Mulayhiya]
about: طبق ضيافة في شمال السعودية، لحم يُطبخ في مريس الإقط ويُسقى به الخبز والأرز.
course: main
serves: 6
minutes: {prep: 20, cook: 135}
picture: rice-platter cream
steps:
- do: نسلق اللحم في الماء مع البصل والهيل ونرفع الرغوة، ثم نغطيه على نار هادئة 85 دقيقة.
  add: [bone-in-lamb 1.5 kg, water 2.5 l, onion 1, cardamom 6]
  timer: 85
  skill: [boil, skim]
  cue: يطرى اللحم.
- do: نخلط الجميد بنصف المرق بعد أن يفتر حتى ينعم، ونحركه على النار مع الكركم حتى يغلي، ثم نضيف اللحم ونطهو 25 دقيقة.
  add: [jameed 250 g (مكسر ومنقوع), turmeric 0.5 tsp]
  timer: 25
  skill: [cook-yogurt]
  cue: ينفصل اللحم عن العظم.
- do: نضيف الأرز المغسول والملح إلى باقي المرق ونضبطه ليعلو الأرز بعقلة إصبع، وحين يغلي نغطيه على نار هادئة 22 دقيقة.
  add: [short-grain-rice 600 g, salt 1.5 tsp]
  timer: 22
  skill: [absorb-rice]
  cue: يلين ويتشرب المرق.
- do: نفرش الخبز ونسقيه من الصلصة، ونضع الأرز واللحم ونصب السمن وننثر البقدونس.
  add: [saj-bread 3 optional, ghee 3 tbsp, parsley 0.25]
  skill: [layer]
