title: أرز بالحليب
aliases: [رز بحليب, رز بالحليب, أرز باللبن, رز بلبن, Rice Pudding]
about: حلوى بيتية يثخنها نشا الأرز القصير، وتُعطَّر في الشام بماء الزهر.
course: sweet
labels: [classic, kids]
serves: 6
minutes: {prep: 10, cook: 45, wait: 120}
picture: pudding white
steps:
- do: نغسل الأرز ونطهوه في الماء مغطى على نار هادئة 15 دقيقة.
  add: [short-grain-rice 100 g, water 1.5 cup]
  timer: 15
  skill: [simmer]
  cue: يطرى الأرز ويتشرب ماءه.
- do: نضيف الحليب ونطهو على نار هادئة 20 دقيقة مع التحريك حتى لا يلتصق.
  add: [milk 1 l or oat-milk or rice-milk]
  timer: 20
  skill: [simmer]
  cue: تتفتح الحبات ويبدأ الخليط يثخن.
- do: نضيف السكر والنشا مذابًا في الماء البارد، ونحرّك على النار 5 دقائق.
  add: [sugar 120 g, cornstarch 2 tbsp, water 4 tbsp]
  timer: 5
  skill: [thicken]
  cue: يغلّف ظهر الملعقة.
- do: نطفئ النار ونضيف ماء الزهر، ثم نسكبه في أوعية صغيرة ونبرّده في الثلاجة ساعتين.
  add: [orange-blossom-water 1 tbsp]
  wait: 120
  skill: [set]
- do: نزيّنه بالفستق عند التقديم.
  add: [pistachio 30 g optional (مطحون)]
