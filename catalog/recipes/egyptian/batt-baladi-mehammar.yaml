title: بط بلدي محمر
aliases: [دكر بط محمر, Egyptian Roast Duck]
about: دكر البط الذي يُربّى على السطوح، يُسلق بالمستكة ثم يُحمّر ويُقدَّم مع المحشي.
course: main
labels: [ramadan, guests]
serves: 5
minutes: {prep: 15, cook: 125}
equipment: [فرن]
picture: roast brown
steps:
- do: نغلي الماء مع البصل والجزر والهيل والمستكة وورق الغار والملح، ونسلق فيه البط مغطى على نار هادئة 100 دقيقة، ونزيل الرغوة ونقلبه مرة.
  add: [water 3 l, onion 2, carrot 1, cardamom 6, mastic 3, bay-leaf 3, salt 1 tbsp, duck 2.2 kg]
  timer: 100
  skill: [simmer, skim]
  cue: يلين الفخذ وتخرج منه عصارة صافية.
- do: نجففه ونثقب جلده، وندهنه بمعجون الطماطم والفلفل الأسود وقليل من دهن مرقه.
  add: [tomato-paste 1 tbsp, black-pepper 1 tsp]
- do: نحمّره في فرن مسخّن مسبقًا على 220 درجة 22 دقيقة.
  timer: 22
  skill: [roast]
  cue: يقرمش الجلد ويحمرّ.
