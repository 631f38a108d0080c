title: ملوخية مصرية بالدجاج
aliases: [ملوخية, ملوخية خضرا, ملوخية بالفراخ, Egyptian Molokhia]
about: ملوخية تُخرط ناعمة وتُطبخ دقائق في المرق، ثم تُصب عليها طشة الثوم والكزبرة.
course: main
labels: [classic, ramadan, kids, guests]
serves: 4
minutes: {prep: 25, cook: 65}
picture: soup green
steps:
- do: نغمر الدجاج بالماء ونغليه ونزيل الرغوة، ثم نضيف البصل والهيل وورق الغار والملح ونسلقه نصف مغطى على نار هادئة 45 دقيقة.
  add: [chicken 1.2 kg (مقطع أرباعًا), water 1.5 l, onion 1, cardamom 4, bay-leaf 2, salt 2 tsp]
  timer: 45
  skill: [skim, simmer]
  cue: تخرج من الفخذ عصارة صافية ولا أثر للون الوردي.
- do: نغسل ورق الملوخية ونجففه جيدًا ونخرطه ناعمًا.
  add: [molokhia 500 g (ورق مقطّف)]
  skill: [chop]
- do: نرفع الدجاج ونصفي المرق ونعيد ثلثيه إلى القدر. نذيب فيه الملوخية بالمضرب على نار هادئة 5 دقائق دون غطاء.
  timer: 5
  cue: تبدأ الفقاعات عند الأطراف والملوخية خضراء متجانسة.
- do: نحمّر الثوم في السمن دقيقتين مع الكزبرة، ونصبه على الملوخية ونطفئ النار ولا نغطيها.
  add: [garlic 8 (مهروس), ghee 2 tbsp or vegetable-oil, coriander 1 tbsp]
  timer: 2
  skill: [tasha]
  cue: يصير الثوم ذهبيًا فاتحًا.
- do: نحمّر الدجاج في السمن 8 دقائق مع التقليب، ونرشه بالفلفل الأسود ونقدّمه معها.
  add: [ghee 2 tbsp or vegetable-oil, black-pepper 0.5 tsp]
  timer: 8
  skill: [brown]
  cue: يتحمر الجلد.
