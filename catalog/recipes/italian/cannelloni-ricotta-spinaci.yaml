title: كانيلوني بالسبانخ والريكوتا
aliases: [كانلوني بالجبن, Spinach and Ricotta Cannelloni]
about: معنى اسمها القصبات الكبيرة، وتُحشى نيئة فتنضج في الصلصة.
course: main
serves: 5
minutes: {prep: 30, cook: 55}
equipment: [فرن]
picture: tray-bake red finger
steps:
- do: نذبّل السبانخ في قدر مغطى على نار متوسطة 4 دقائق، ثم نعصرها ونفرمها.
  add: [spinach 500 g]
  timer: 4
  cue: تذبل الأوراق.
- do: نخلطها بالريكوتا والبيض وجوزة الطيب والملح، ونحشو بها الكانيلوني.
  add: [ricotta 450 g, egg 1 optional, nutmeg 0.25 tsp, salt 0.75 tsp, cannelloni 250 g]
  skill: [stuff]
- do: نقلّب الثوم في زيت الزيتون، ونضيف الطماطم المصفاة والماء والملح ونغليها 10 دقائق.
  add: [garlic 2 (مفروم), olive-oil 2 tbsp, passata 700 g, water 200 ml, salt 0.75 tsp]
  timer: 10
  skill: [simmer]
  cue: تتجانس الصلصة وتبقى سائلة.
- do: نصفّ الأنابيب في صينية بين طبقتين من الصلصة، وننثر الموزاريلا والبارميزان، ونخبز في فرن مسخّن مسبقًا على 190 درجة 40 دقيقة، مغطاة في نصفها الأول.
  add: [mozzarella 150 g, parmesan 50 g or pecorino]
  timer: 40
  skill: [bake]
  cue: تلين الأنابيب ويتحمر الوجه.
