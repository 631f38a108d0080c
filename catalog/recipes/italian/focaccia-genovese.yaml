title: خبز الفوكاتشا
aliases: [فوكاشيا, فوكاتشيا بإكليل الجبل, Focaccia Genovese]
about: خبز جنوة الذي يتجمع الزيت والماء المملح في حفره فتبقى طرية.
course: bread
serves: 8
minutes: {prep: 25, cook: 20, wait: 180}
equipment: [فرن, صينية كبيرة]
picture: flatbread golden square
steps:
- do: نعجن الدقيق والماء والخميرة والسكر والملح وزيت الزيتون حتى تنعم العجينة، ونخمّرها 90 دقيقة.
  group: للعجين
  add: [bread-flour 500 g, water 330 ml, yeast 1.5 tsp, sugar 1 tsp, salt 1.5 tsp, olive-oil 2 tbsp]
  wait: 90
  skill: [knead, proof]
- do: نمدها في صينية مدهونة بزيت الزيتون ونتركها 45 دقيقة.
  add: [olive-oil 2 tbsp]
  wait: 45
- do: نحفرها بالأصابع حتى القاع، ونصب الماء مخلوطًا بالملح وزيت الزيتون، وننثر إكليل الجبل ونتركها 45 دقيقة.
  group: للوجه
  add: [water 80 ml, salt 0.75 tsp, olive-oil 3 tbsp, fresh-rosemary 2]
  wait: 45
- do: نخبزها في فرن مسخّن مسبقًا على 230 درجة 20 دقيقة، وننقلها إلى شبك.
  timer: 20
  skill: [bake]
  cue: يتحمر الوجه وتبقى الحفر فاتحة.
