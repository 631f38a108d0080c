title: مكرونة بالبشاميل
aliases: [معكرونة بشاميل, صينية مكرونة, Macarona Bechamel]
about: صينية العزائم المصرية، طبقتان من الأقلام بينهما لحم معصّج وفوقهما بشاميل سميك.
course: main
labels: [classic, ramadan, kids, guests]
serves: 8
minutes: {prep: 25, cook: 75, wait: 15}
equipment: [فرن, صينية]
picture: tray-bake golden square
steps:
- do: نشوّح البصل واللحم في الزيت، ثم نضيف الطماطم والملح والبهارات، ونطبخها 18 دقيقة.
  group: للحشو
  add: [onion 1 (مفروم), minced-beef 500 g, vegetable-oil 1 tbsp, passata 1 cup, salt 1 tsp, mixed-spice 1 tsp]
  timer: 18
  skill: [brown]
  cue: يجف السائل ولا أثر للون الوردي.
- do: نسلق المعكرونة في ماء مغلي 8 دقائق ونصفيها.
  add: [penne 500 g or gluten-free-pasta]
  timer: 8
  skill: [boil-pasta]
  cue: يبقى في قلبها قليل من الصلابة.
- do: نقلّب الدقيق في الزبدة حتى يصفرّ، ونصب الحليب بالتدريج مع الخفق، ونتبّله بالملح وجوزة الطيب ونطبخه 10 دقائق.
  group: للبشاميل
  add: [flour 110 g or gluten-free-flour or rice-flour, butter 110 g or olive-oil, milk 1.5 l or soy-milk, salt 1.5 tsp, nutmeg 0.25 tsp]
  timer: 10
  skill: [roux]
  cue: يغطي ظهر الملعقة بطبقة سميكة.
- do: نخلط المعكرونة بثلث البشاميل، ونفرد نصفها في الصينية ثم اللحم ثم باقيها. نخفق البيض في باقي البشاميل بعد أن يفتر ونغطيها به.
  add: [egg 1 optional]
  skill: [layer]
- do: نخبزها في فرن مسخّن مسبقًا على 200 درجة 35 دقيقة.
  timer: 35
  skill: [bake]
  cue: تظهر على الوجه بقع بنية.
- do: نتركها 15 دقيقة لتتماسك قبل التقطيع.
  wait: 15
