title: الحرشة المغربية
aliases: [حرشة السميد, Harcha]
about: قرص سميد خشن الوجه يُخبز في المقلاة، ويُشطر للجبن أو العسل.
course: breakfast
labels: [classic, ramadan]
serves: 4
minutes: {prep: 15, cook: 14, wait: 10}
picture: flatbread golden disc
steps:
- do: نفرك السميد بالزبدة والسكر والملح والبيكنج باودر حتى يصير كالرمل المبلل.
  add: [fine-semolina 350 g, butter 100 g or olive-oil 80 ml, sugar 1 tbsp, salt 0.75 tsp, baking-powder 2 tsp]
  skill: [rub-in]
- do: نضيف الحليب ونجمع الخليط دون عجن، ونتركه 10 دقائق.
  add: [milk 180 ml or water]
  wait: 10
- do: نشكّله أقراصًا بسماكة سنتيمتر ونمررها في السميد.
  add: [semolina 3 tbsp]
- do: نطهوها في مقلاة على نار متوسطة إلى هادئة 7 دقائق لكل وجه.
  timer: 7
  skill: [griddle]
  cue: يذهّب وجهاها وتتماسك.
