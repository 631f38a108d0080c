title: لازانيا الدجاج
aliases: [لازانيا دجاج, لازانيا بالفراخ, لزانيا دجاج, لازانيا بالدجاج والبشاميل, لازانيا بيضاء, Chicken Lasagna]
about: لازانيا بيضاء بالدجاج والفطر. نبقي البشاميل خفيفًا لأن الشرائح تشرب منه وهي تنضج.
course: main
labels: [kids, guests]
serves: 6
minutes: {prep: 30, cook: 75, wait: 15}
equipment: [فرن, صينية مستطيلة]
picture: tray-bake cream square
steps:
- do: نشوّح البصل والفطر في زيت الزيتون على نار فوق المتوسطة 8 دقائق.
  group: للحشوة
  add: [onion 1 (مفروم), mushroom 250 g (شرائح), olive-oil 2 tbsp]
  timer: 8
  skill: [saute]
  cue: يتبخر ماء الفطر.
- do: نضيف الدجاج والثوم والفلفل الرومي والأوريغانو والملح والفلفل الأسود، ونقلّب 9 دقائق.
  add: [chicken-breast 650 g (مكعبات صغيرة), garlic 3 (مهروس), bell-pepper 1 (مفروم), oregano 1.5 tsp, salt 1 tsp, black-pepper 0.5 tsp]
  timer: 9
  skill: [brown]
  cue: لا أثر للون الوردي داخل القطع.
- do: نذيب الزبدة على نار متوسطة ونحرّك فيها الدقيق حتى يرغي، ثم نخفق فيه الحليب والمرق شيئًا فشيئًا، ونتبّل بجوزة الطيب والملح ونطهو 10 دقائق.
  group: للبشاميل
  add: [butter 70 g or olive-oil 60 ml, flour 70 g, milk 900 ml or soy-milk, chicken-stock 300 ml, nutmeg 0.25 tsp, salt 0.75 tsp]
  timer: 10
  skill: [roux]
  cue: صلصة ناعمة تنساب من المغرفة.
- do: نخلط ثلث الصلصة بالحشوة، ونفرد مغرفة من الباقي في قاع الصينية. نناوب بين شرائح اللازانيا والحشوة وقليل من الصلصة والموزاريلا، ونغمر الطبقة الأخيرة بما بقي وننثر البارميزان.
  group: للطبقات
  add: [lasagna-sheet 270 g (لا تحتاج سلقًا), mozzarella 250 g or vegan-cheese (مبشورة), parmesan 40 g optional]
  skill: [layer]
- do: نغطيها بورق الألمنيوم دون أن يلمس وجهها، ونخبزها في فرن مسخّن على 190 درجة 30 دقيقة.
  add: [foil 1]
  timer: 30
  skill: [bake]
  cue: تغلي أطرافها وتلين الشرائح تحت السكين.
- do: نكشفها ونعيدها إلى الفرن 15 دقيقة.
  timer: 15
  cue: تنتشر على الوجه بقع ذهبية.
- do: ننتظر 15 دقيقة قبل التقطيع حتى لا تنزلق الطبقات.
  wait: 15
