title: شيبردز باي
aliases: [فطيرة الراعي, شيبرد باي, Shepherds Pie]
about: طبق بريطاني من لحم الغنم والخضار تحت غطاء من البطاطس المهروسة.
course: main
labels: [kids]
serves: 5
minutes: {prep: 25, cook: 70}
equipment: [فرن]
picture: tray-bake golden
steps:
- do: نسلق البطاطس 20 دقيقة، ثم نصفيها جيدًا ونهرسها مع الزبدة والحليب والملح.
  add: [potato 1 kg (مكعبات), butter 50 g or olive-oil, milk 100 ml or rice-milk, salt 1 tsp]
  timer: 20
  skill: [boil, mash]
  cue: تنهرس بلا كتل.
- do: نحمّر اللحم مع البصل والجزر 10 دقائق.
  add: [minced-lamb 500 g, onion 1 (مفروم), carrot 2 (مكعبات صغيرة)]
  timer: 10
  cue: لا أثر للون الوردي.
- do: نذيب النشا في المرق البارد، ونضيفه مع معجون الطماطم والبازلاء والزعتر والملح ونطبخه 15 دقيقة.
  add: [cornstarch 1 tbsp, meat-stock 350 ml, tomato-paste 2 tbsp, green-pea 150 g, dried-thyme 1 tsp, salt 1 tsp]
  timer: 15
  cue: تثخن الصلصة.
- do: نغطيه في صينية بالبطاطس ونخططها بالشوكة، ونخبزه في فرن مسخّن على 200 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: تتحمر الخطوط.
