title: بان كيك ياباني
aliases: [سوفليه بان كيك, بانكيك ياباني منفوش, Japanese Souffle Pancakes]
about: أقراص عالية يرفعها البياض المخفوق، وتؤكل قبل أن تهبط.
course: breakfast
serves: 2
minutes: {prep: 15, cook: 13}
equipment: [مضرب كهربائي]
picture: pancakes golden
steps:
- do: نخلط صفار البيض والحليب والفانيليا والدقيق والبيكنج باودر.
  add: [egg-yolk 2, milk 25 ml or rice-milk, vanilla 0.25 tsp, flour 35 g or rice-flour, baking-powder 0.5 tsp or gluten-free-baking-powder]
- do: نخفق بياض البيض والسكر حتى تقف قممه، ونقلّبه في الخليط بخفة.
  add: [egg-white 2, sugar 25 g]
  skill: [whip-whites, fold]
- do: نكوّم الخليط تلالًا في مقلاة ممسوحة بالزيت، ونرش الماء حولها ونغطيها على أهدأ نار 6 دقائق لكل وجه.
  add: [vegetable-oil 1 tsp, water 2 tbsp]
  timer: 6
  cue: تتحمر وتجف جوانبها.
- do: نقدمها فورًا بالعسل.
  add: [honey 2 tbsp optional]
