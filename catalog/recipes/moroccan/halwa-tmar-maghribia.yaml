title: حلوة التمر المغربية
aliases: [حلوى الثمر الملفوفة, Moroccan Date Roll Cookies]
about: عجين هش يُلف على حبل من التمر بالقرفة ويُقطع مائلًا، من حلوى العيد القديمة.
course: sweet
serves: 12
minutes: {prep: 40, cook: 20}
equipment: [فرن]
picture: biscuits golden diamond
steps:
- do: نعجن معجون التمر بالقرفة وماء الزهر والسمسم، ونفتله حبالًا.
  add: [date-paste 350 g, cinnamon 1 tsp, orange-blossom-water 1 tbsp, sesame 2 tbsp optional]
- do: نفرك الدقيق والبيكنج باودر والسكر البودرة بالزبدة والزيت، ونجمعها بالماء.
  add: [flour 380 g, baking-powder 1 tsp, powdered-sugar 50 g, butter 130 g or vegan-butter, vegetable-oil 50 ml, water 50 ml]
  skill: [rub-in]
- do: نفرد العجين شرائط ونلفها على الحبال، ونخطط وجهها بالشوكة ونقطعها معينات.
  skill: [roll-dough]
- do: نخبزها في فرن مسخَّن إلى 180 درجة 20 دقيقة.
  timer: 20
  skill: [bake]
  cue: تذهّب قليلًا.
