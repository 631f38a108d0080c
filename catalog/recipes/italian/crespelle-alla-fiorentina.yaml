title: كريسبيلي فلورنسا بالسبانخ
aliases: [كريب بالسبانخ والبشاميل, Crespelle alla Fiorentina]
about: رقائق محشوة يسميها أهل فلورنسا مناديل الجدة.
course: main
serves: 4
minutes: {prep: 40, cook: 55, wait: 30}
equipment: [فرن]
picture: tray-bake cream finger
steps:
- do: نخفق البيض والدقيق والحليب ونريح الخليط 30 دقيقة.
  group: للرقائق
  add: [egg 2, flour 120 g or gluten-free-flour, milk 280 ml]
  wait: 30
  skill: [mix-batter]
- do: ندهن مقلاة ساخنة بالزبدة، ونصب الخليط طبقة رقيقة جدًا ونطهوها دقيقة لكل وجه، ونكرر.
  add: [butter 15 g or olive-oil]
  timer: 1
  skill: [griddle]
  cue: تتبقع الرقاقة بلون ذهبي.
- do: نذبّل السبانخ على نار متوسطة 4 دقائق ونعصرها ونفرمها. نخلطها بالريكوتا والملح، ونحشو الرقائق ونلفها.
  group: للحشوة
  add: [spinach 400 g, ricotta 250 g, salt 0.5 tsp]
  timer: 4
  skill: [stuff]
  cue: تذبل الأوراق.
- do: نقلّب الدقيق في الزبدة، ونخفق معه الحليب وجوزة الطيب والملح على نار متوسطة 8 دقائق.
  group: للوجه
  add: [flour 35 g or gluten-free-flour, butter 35 g, milk 500 ml, nutmeg pinch, salt 0.5 tsp]
  timer: 8
  skill: [roux]
  cue: تغلف الصلصة الملعقة.
- do: نصفّ اللفائف في صينية ونغطيها بالصلصة ونقاط من الطماطم المصفاة والبارميزان، ونخبز في فرن مسخّن مسبقًا على 190 درجة 20 دقيقة.
  add: [passata 80 g, parmesan 40 g]
  timer: 20
  skill: [bake]
  cue: يتحمر الوجه.
