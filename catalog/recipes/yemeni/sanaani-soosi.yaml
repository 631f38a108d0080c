title: سوسي
aliases: [سوسي صنعاني, Soosi]
about: رقائق خبز تُغمر بالبيض والحليب والسمن وتُخبز في المقلى، من أطباق العزائم الصنعانية.
course: main
labels: [guests]
serves: 4
minutes: {prep: 15, cook: 22, wait: 10}
equipment: [فرن, مقلى حجري]
picture: pie golden disc
steps:
- do: نخفق البيض بالحليب والملح.
  add: [egg 5, milk 1.5 cup or oat-milk, salt 0.5 tsp]
  skill: [whisk]
- do: ندهن المقلى بنصف السمن، ونرص الخبز ممزقًا ونصب عليه الخليط ونتركه 10 دقائق.
  add: [ghee 4 tbsp or vegetable-oil, saj-bread 200 g]
  wait: 10
  skill: [layer]
- do: نوزع باقي السمن وحبة البركة، ونخبزه في فرن مسخّن مسبقًا على 200 درجة 22 دقيقة.
  add: [nigella 1 tsp]
  timer: 22
  skill: [bake]
  cue: ينتفخ ويتماسك وسطه.
- do: نقدمه ساخنًا مع العسل.
  add: [honey 3 tbsp optional]
