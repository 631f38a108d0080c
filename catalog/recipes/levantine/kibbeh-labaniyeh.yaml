title: كبة لبنية
aliases: [كبة باللبن, لبنية, Kibbeh Labaniyeh]
about: أقراص كبة محشوة تنضج في لبن مطبوخ مع قليل من الأرز، وتُؤكل ساخنة أو باردة.
course: main
labels: [ramadan, guests]
serves: 6
minutes: {prep: 70, cook: 60, wait: 20}
equipment: [محضّرة طعام]
picture: soup white oval
steps:
- do: نحمّر اللحم والبصل مع البهارات والملح والصنوبر 10 دقائق، ونتركه يبرد.
  group: للحشوة
  add: [minced-lamb 250 g, onion 1 (مفروم), seven-spice 1 tsp, salt 0.5 tsp, pine-nut 30 g optional]
  timer: 10
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نغسل البرغل ونتركه مع الماء 20 دقيقة، ثم نطحنه مع اللحم البقري النيء والبصل والبهارات والملح وندعكه.
  group: للعجينة
  add: [fine-bulgur 250 g, water 0.5 cup, minced-beef 300 g (بلا دهن), onion 0.5, kibbeh-spice 1.5 tsp, salt 1 tsp]
  wait: 20
  skill: [soak, knead]
- do: نشكّل أقراصًا صغيرة مجوفة، ونحشوها ونحكم إغلاقها.
  skill: [shape-kibbeh]
- do: نسلق الأرز في الماء على نار هادئة 15 دقيقة.
  group: للّبن
  add: [short-grain-rice 50 g, water 3 cup]
  timer: 15
  skill: [boil]
  cue: تتفتح الحبات.
- do: نضيف الزبادي مخفوقًا بالنشا والملح، ونحرّك على نار متوسطة 12 دقيقة.
  add: [yogurt 1.5 kg, cornstarch 2 tbsp, salt 1.5 tsp]
  timer: 12
  skill: [cook-yogurt]
  cue: يغلي وهو أملس.
- do: نسقط الأقراص ونطهوها دون غطاء 18 دقيقة، ثم نضيف الثوم والنعناع المجفف.
  add: [garlic 3 (مهروس), dried-mint 1 tbsp]
  timer: 18
  skill: [simmer]
  cue: تتماسك الكبة ولا أثر للون الوردي فيها.
