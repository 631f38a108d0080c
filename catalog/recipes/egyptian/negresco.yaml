title: نجرسكو
aliases: [مكرونة نجرسكو بالفراخ, نيجرسكو, مكرونة بشاميل بالدجاج, Negresco Pasta]
about: معكرونة شرائط بالدجاج والصلصة البيضاء والجبن، انتقلت من مطاعم القاهرة إلى البيوت.
course: main
labels: [kids]
serves: 6
minutes: {prep: 20, cook: 55}
equipment: [فرن, صينية]
picture: tray-bake cream
steps:
- do: نشوّح الدجاج والبصل والفطر في الزيت مع الملح والفلفل الأسود 12 دقيقة.
  add: [chicken-breast 500 g (مكعبات صغيرة), onion 1 (مفروم), mushroom 200 g optional, vegetable-oil 2 tbsp, salt 1 tsp, black-pepper 0.5 tsp]
  timer: 12
  skill: [saute]
  cue: الدجاج أبيض من الداخل ولا أثر للون الوردي.
- do: نسلق المعكرونة 7 دقائق ونصفيها.
  add: [fettuccine 400 g or gluten-free-pasta]
  timer: 7
  skill: [boil-pasta]
  cue: تنثني وفيها قليل من الصلابة.
- do: نقلّب الدقيق في الزبدة، ونضيف الحليب والمرق والملح مع الخفق، ونطبخها 8 دقائق.
  add: [flour 60 g or gluten-free-flour, butter 60 g, milk 3 cup, chicken-stock 1 cup, salt 1 tsp]
  timer: 8
  skill: [roux]
  cue: تصير صلصة ناعمة تنسكب بسهولة.
- do: نخلط المعكرونة والدجاج بثلثي الصلصة في الصينية، ونغطيها بالباقي وبالموزاريلا والجبن الرومي.
  add: [mozzarella 200 g, roumi 50 g optional (مبشور)]
- do: نخبزها في فرن مسخّن مسبقًا على 200 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: يذوب الجبن ويتحمر.
