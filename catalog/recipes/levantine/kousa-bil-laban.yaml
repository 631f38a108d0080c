title: كوسا باللبن
aliases: [كوسا محشي باللبن, Kousa bil Laban]
about: محشي الكوسا بالأرز واللحم في لبن مطبوخ معطر بالنعناع اليابس.
course: main
serves: 6
minutes: {prep: 60, cook: 65}
equipment: [حفارة كوسا]
picture: stuffed white
steps:
- do: نحفر الكوسا ونغسلها ونصفيها.
  add: [zucchini 1.8 kg (صغيرة)]
  skill: [core]
- do: نخلط الأرز المغسول باللحم والبهارات والملح، ونحشو الكوسا إلى ثلاثة أرباعها.
  add: [short-grain-rice 250 g, minced-lamb 350 g, allspice 1 tsp, cinnamon 0.5 tsp, salt 1.25 tsp]
  skill: [stuff]
- do: نطهوها مغطاة في الماء والملح على نار هادئة 35 دقيقة.
  add: [water 1 l, salt 1 tsp]
  timer: 35
  skill: [simmer]
  cue: ينضج الأرز ولا أثر للون الوردي.
- do: نخفق الزبادي بالنشا والملح، ونحرّكه في قدر آخر على نار متوسطة 12 دقيقة.
  add: [yogurt 1.5 kg, cornstarch 3 tbsp, salt 1 tsp]
  timer: 12
  skill: [cook-yogurt]
  cue: يبدأ بالغليان.
- do: ننقل إليه الكوسا وبعض ماء سلقها، ونضيف الثوم والنعناع المجفف ونطهو 12 دقيقة.
  add: [garlic 4 (مهروس), dried-mint 1 tbsp]
  timer: 12
  cue: تغلّف الصلصة الكوسا.
