title: كوسا محشي شامي
aliases: [كوسا محشي, محشي كوسا بالبندورة, Kousa Mahshi]
about: كوسا صغيرة محشوة بالأرز واللحم، تُطبخ في مرق طماطم يُختم بالثوم والنعناع اليابس.
course: main
labels: [classic]
serves: 6
minutes: {prep: 60, cook: 60}
equipment: [حفارة كوسا]
picture: stuffed red
steps:
- do: نقطع أعناق الكوسا ونحفرها حتى يرق جدارها دون أن تُثقب.
  add: [zucchini 2 kg (صغيرة)]
  skill: [core]
- do: نخلط الأرز المغسول باللحم والسمن والعصفر والبهارات والملح.
  add: [short-grain-rice 280 g, minced-lamb 350 g, ghee 2 tbsp or olive-oil, safflower 1 tsp, allspice 1.5 tsp, salt 1.5 tsp]
- do: نحشو كل حبة إلى ثلاثة أرباعها دون كبس.
  skill: [stuff]
- do: نغلي الماء مع الطماطم المصفاة ومعجون الطماطم والملح، ونضيف الكوسا ونطهوها مغطاة على نار هادئة 50 دقيقة.
  add: [water 1.25 l, passata 500 g, tomato-paste 2 tbsp, salt 1.5 tsp]
  timer: 50
  skill: [simmer]
  cue: ينضج الأرز ولا أثر للون الوردي في الحشوة.
- do: نضيف الثوم والنعناع المجفف ونتركها تغلي 5 دقائق.
  add: [garlic 5 (مهروس), dried-mint 1 tbsp]
  timer: 5
  cue: تفوح رائحة المرق.
