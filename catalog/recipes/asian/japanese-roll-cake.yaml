title: رول كيك ياباني بالماتشا
aliases: [سويسرول الماتشا, Matcha Roll Cake]
about: إسفنج أخضر خفيف يُلف لفة واحدة حول كريمة قليلة السكر.
course: sweet
serves: 8
minutes: {prep: 40, cook: 12, wait: 150}
equipment: [فرن, مضرب كهربائي, صينية 25 في 35 سم]
picture: cake green spiral
steps:
- do: نخفق صفار البيض والزيت والحليب، وننخل فوقها الدقيق والماتشا.
  add: [egg-yolk 4, vegetable-oil 35 ml, milk 55 ml or rice-milk, cake-flour 65 g, matcha 1 tbsp]
- do: نخفق بياض البيض مع السكر حتى تنحني قممه، ونقلّبه في الخليط برفق.
  add: [egg-white 4, sugar 80 g]
  skill: [whip-whites, fold]
- do: نفرده في الصينية على ورق زبدة، ونخبزه في فرن محمّى على 185 درجة 12 دقيقة.
  add: [baking-paper 2]
  timer: 12
  skill: [bake]
  cue: يرتد عند لمسه.
- do: نقلبه على ورقة نظيفة ونتركه مغطى 30 دقيقة.
  wait: 30
- do: نخفق الكريمة والسكر وندهنه بها، ونلفه بمساعدة الورقة ونبرّده ساعتين.
  add: [whipping-cream 220 ml, sugar 20 g]
  wait: 120
  skill: [whip-cream, roll-sponge]
