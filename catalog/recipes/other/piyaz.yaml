title: سلطة بياز التركية
aliases: [بياز فاصوليا, سلطة فاصوليا تركية, Piyaz]
about: سلطة فاصوليا بالخل والبصل، تلازم الكفتة في محلات إسطنبول.
course: salad
serves: 4
minutes: {prep: 15}
picture: beans white
steps:
- do: نفرك البصل بالملح والسماق حتى يذبل.
  add: [red-onion 1 (شرائح), salt 0.75 tsp, sumac 2 tsp]
- do: نضيف الفاصوليا المصفاة والطماطم والبقدونس.
  add: [cooked-white-bean 480 g, tomato 2 (مكعبات), parsley 0.5]
- do: نتبّلها بالخل وزيت الزيتون، ونزيّنها بالبيض والزيتون.
  add: [grape-vinegar 2 tbsp, olive-oil 4 tbsp, boiled-egg 2 optional, black-olive 8]
  skill: [dress]
