title: فراخ مسلوقة ومحمرة
aliases: [فراخ محمرة بالسمنة, Egyptian Boiled and Fried Chicken]
about: طريقة البيوت في الدجاج البلدي، سلق يعطي المرق ثم تحمير سريع في السمن.
course: main
serves: 4
minutes: {prep: 10, cook: 55}
picture: roast golden
steps:
- do: نغلي الماء مع البصل والجزر والهيل وورق الغار والملح، ونسلق فيه الدجاج على نار هادئة 40 دقيقة.
  add: [water 1.75 l, onion 1, carrot 1, cardamom 4, bay-leaf 2, salt 2 tsp, chicken 1.3 kg (أرباع)]
  timer: 40
  skill: [simmer, skim]
  cue: تخرج من المفصل عصارة صافية.
- do: نرفعه ونجففه، وندهنه بمعجون الطماطم وعصير الليمون والفلفل الأسود.
  add: [tomato-paste 1 tbsp, lemon-juice 1 tbsp, black-pepper 0.5 tsp]
- do: نحمّره في السمن على نار متوسطة 5 دقائق لكل وجه.
  add: [ghee 3 tbsp or vegetable-oil]
  timer: 5
  skill: [pan-fry]
  cue: يصير الجلد ذهبيًا محمرًا.
