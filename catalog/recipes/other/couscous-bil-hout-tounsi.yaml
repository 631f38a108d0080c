title: كسكسي بالحوت
aliases: [كسكسي بالسمك تونسي, كسكسي بالمناني, Tunisian Fish Couscous]
about: كسكسي الساحل وصفاقس، يُتبّل سمكه بالكمون والثوم ولا يدخل المرق إلا في آخره.
course: main
serves: 5
minutes: {prep: 35, cook: 70, wait: 10}
equipment: [كسكاس]
picture: couscous orange
steps:
- do: نتبّل السمك بالثوم والكمون والملح ونحفظه في الثلاجة.
  add: [hamour 1 kg (شرائح سميكة) or grey-mullet, garlic 5 (مهروس), cumin 1 tbsp, salt 1 tsp]
- do: نشوّح البصل في الزيت مع معجون الطماطم والهريسة والكركم 8 دقائق.
  add: [onion 2 (مفروم), olive-oil 6 tbsp, tomato-paste 3 tbsp, harissa 1 tbsp, turmeric 0.5 tsp]
  timer: 8
  cue: يغمق لون الصلصة.
- do: نضيف الماء والملح والجزر. نبلل الكسكس بماء بارد ونفركه، ونفوّره في الكسكاس فوق المرق 20 دقيقة.
  add: [water 1.5 l, salt 2 tsp, carrot 2 (مشقوق طولًا), couscous 500 g, water 0.75 cup (لتبليل الكسكس)]
  timer: 20
  skill: [steam-couscous]
  cue: يتخلله البخار.
- do: نرش الكسكس بالماء ونفركه. نضيف البطاطس والقرع والفلفل إلى المرق ونفوّره ثانية 25 دقيقة.
  add: [water 1 cup, potato 2 (أنصاف مقشرة), pumpkin 300 g (قطع كبيرة), green-chili 4]
  timer: 25
  cue: تلين الحبات والخضار.
- do: نرفع الخضار ونطبخ السمك في المرق بهدوء 12 دقيقة.
  timer: 12
  skill: [poach]
  cue: يبيضّ لحمه ويتفتت بالشوكة.
- do: نسقي الكسكس بالمرق المصفى ونغطيه 10 دقائق، ثم نرصّ فوقه السمك والخضار.
  wait: 10
