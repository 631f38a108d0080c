title: حلوى ريشبوند
aliases: [حلوة الكوك والمربى, كرات الثلج المغربية, Richbond Cookies]
about: كرات تُغمس في المربى وجوز الهند، سمّاها الناس باسم ماركة أفرشة لطراوتها.
course: sweet
serves: 12
minutes: {prep: 30, cook: 18}
equipment: [فرن]
picture: sweet-bites white ball
steps:
- do: نخفق البيض والسكر والزيت والفانيليا، ونضيف الدقيق والبيكنج باودر حتى تتكون عجينة لينة.
  add: [egg 2, sugar 90 g, vegetable-oil 120 ml, vanilla 1 tsp, flour 350 g, baking-powder 2 tsp]
  skill: [whisk]
- do: نكوّرها كرات صغيرة، ونخبزها في فرن مسخَّن إلى 180 درجة 15 دقيقة.
  timer: 15
  skill: [shape-balls, bake]
  cue: يذهّب أسفلها فقط.
- do: نسخّن مربى المشمش مع ماء الزهر 3 دقائق.
  add: [apricot-jam 300 g, orange-blossom-water 3 tbsp]
  timer: 3
  cue: يصير سائلًا.
- do: نغمس الكرات فيه وندحرجها في جوز الهند.
  add: [desiccated-coconut 150 g]
