title: ميلي فولي الإيطالية
aliases: [ميلفيه إيطالي, Millefoglie]
about: كعكة الأعراس في إيطاليا، تُخفف حشوتها بالكريمة المخفوقة وتُجمع قبيل تقديمها.
course: sweet
serves: 10
minutes: {prep: 80, cook: 60, wait: 330}
equipment: [فرن, نشّابة, مضرب كهربائي]
picture: layered-pastry cream square
steps:
- do: نعجن الدقيق والماء والملح، ونبرّد العجينة ساعة.
  group: للعجين
  add: [flour 300 g, water 165 ml, salt 0.75 tsp]
  wait: 60
  skill: [knead]
- do: نغلف بها لوح الزبدة، ونفردها ونطويها أثلاثًا خمس مرات، ونبرّدها بعد كل طية، ومجموع التبريد 150 دقيقة.
  add: [butter 250 g (باردة)]
  wait: 150
  skill: [laminate]
- do: نفردها ثلاثة مستطيلات بسمك 2 مم، ونثقبها ونرشها بالسكر، ونخبز كل دفعة في فرن مسخّن مسبقًا على 200 درجة 22 دقيقة.
  add: [sugar 2 tbsp]
  timer: 22
  skill: [roll-dough, bake]
  cue: تتحمر وتجف حتى قلبها.
- do: نخفق الصفار والسكر والنشا والفانيليا مع الحليب، ونحرك على نار متوسطة 8 دقائق.
  group: للحشوة
  add: [egg-yolk 4, sugar 120 g, cornstarch 45 g, vanilla 1 tsp, milk 500 ml]
  timer: 8
  skill: [custard]
  cue: يثخن وتظهر فقاعة.
- do: ننقله إلى طبق واسع ونغطيه بغطاء يلامس سطحه، ونبرّده في الثلاجة ساعتين.
  wait: 120
- do: نخفقه حتى يعود أملس، ثم نخفق الكريمة ونقلّبها فيه، ونوزعه بين الطبقات بعد أن تبرد، ونرش سكر البودرة.
  add: [whipping-cream 200 ml, powdered-sugar 2 tbsp]
  skill: [whip-cream, fold, layer]
