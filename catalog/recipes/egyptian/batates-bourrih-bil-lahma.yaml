title: صينية بطاطس بوريه بالعصاج
aliases: [بطاطس بيوريه باللحمة المفرومة, Egyptian Mashed Potato Bake]
about: طبقتان من البطاطس المهروسة بينهما لحم معصّج، ووجهها بقسماط محمّر.
course: main
serves: 6
minutes: {prep: 22, cook: 60}
equipment: [فرن, صينية]
picture: tray-bake golden square
steps:
- do: نسلق البطاطس مقشرة مقطعة 20 دقيقة ونصفيها.
  add: [potato 1.3 kg]
  timer: 20
  skill: [boil]
  cue: تتفتت بالشوكة.
- do: نهرسها مع الزبدة والحليب والملح وجوزة الطيب.
  add: [butter 50 g or olive-oil 40 ml, milk 0.75 cup or meat-stock, salt 1.5 tsp, nutmeg pinch]
  skill: [mash]
- do: نعصّج اللحم مع البصل والملح والبهارات 14 دقيقة.
  add: [minced-beef 400 g, onion 1 (مفروم), salt 0.75 tsp, mixed-spice 1 tsp]
  timer: 14
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نضعه بين طبقتين من البطاطس وننثر البقسماط، ونخبزها في فرن مسخّن مسبقًا على 200 درجة 25 دقيقة.
  add: [breadcrumb 3 tbsp optional]
  timer: 25
  skill: [layer, bake]
  cue: يتحمر الوجه.
