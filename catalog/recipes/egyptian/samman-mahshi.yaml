title: سمان محشي بالأرز
aliases: [سمان محشي, Egyptian Stuffed Quail]
about: طبق الخريف في رشيد وبورسعيد، موسم وصول السمان المهاجر إلى الساحل.
course: main
serves: 4
minutes: {prep: 45, cook: 65}
equipment: [فرن, صينية]
picture: roast brown
steps:
- do: نشوّح البصل في السمن، ونضيف الأرز والماء والملح والبهارات، ونغطيه 15 دقيقة.
  group: للحشو
  add: [onion 2 (مفروم), ghee 2 tbsp or vegetable-oil, short-grain-rice 1 cup, water 1.25 cup, salt 0.75 tsp, cumin 1 tsp, cinnamon 0.25 tsp]
  timer: 15
  cue: يجف الماء ويقارب الأرز النضج.
- do: ندعك السمان بعصير الليمون والملح والفلفل الأسود، ونحشوه دون كبس ونغلقه بأعواد الأسنان.
  group: للسمان
  add: [quail 8, lemon-juice 2 tbsp, salt 1.25 tsp, black-pepper 1 tsp, toothpick 8]
  skill: [stuff-whole]
- do: نرصّه في الصينية مع المرق، ونضع ما فاض من الحشو في طاجن صغير مع قليل منه. نغطيهما بورق الألمنيوم، ونخبزهما في فرن مسخّن مسبقًا على 190 درجة 35 دقيقة.
  add: [chicken-stock 1.5 cup, foil 2]
  timer: 35
  skill: [roast]
  cue: يبلغ وسط الحشو 74 درجة.
- do: ندهنه بالسمن ونحمّره مكشوفًا على 230 درجة 10 دقائق، ثم ننزع الأعواد.
  add: [ghee 2 tbsp or vegetable-oil]
  timer: 10
  cue: يصير الجلد ذهبيًا.
