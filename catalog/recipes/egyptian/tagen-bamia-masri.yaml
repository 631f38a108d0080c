title: طاجن بامية مصري
aliases: [بامية باللحمة الضاني, طاجن بامية, Egyptian Okra Tagen]
about: بامية صغيرة مع الضأن تُنهى في طاجن الفخار حتى تتحمر أطرافها.
course: main
labels: [classic, guests]
serves: 4
minutes: {prep: 25, cook: 115}
equipment: [فرن, طاجن فخار]
picture: tagine red
steps:
- do: نحمّر اللحم مع البصل في السمن على نار عالية 10 دقائق.
  add: [lamb 600 g (مكعبات), onion 1 (مفروم), ghee 2 tbsp or vegetable-oil]
  timer: 10
  skill: [brown]
  cue: يجف ماء اللحم ويتحمر.
- do: نضيف الماء الساخن والملح والفلفل الأسود، ونغطيه على نار هادئة 50 دقيقة.
  add: [water 2.5 cup, salt 1.5 tsp, black-pepper 0.5 tsp]
  timer: 50
  skill: [stew]
  cue: تدخل الشوكة في اللحم.
- do: نضيف الطماطم ومعجون الطماطم والثوم والكزبرة، ونغليها 12 دقيقة.
  add: [tomato 5 (معصورة), tomato-paste 1 tbsp, garlic 6 (مهروس), coriander 2 tsp]
  timer: 12
  cue: يغمق لون الصلصة.
- do: نقلّب فيها البامية والفلفل الحار وننقلها إلى الطاجن، ونخبزه في فرن مسخّن مسبقًا على 200 درجة 40 دقيقة.
  add: [okra 500 g (مقمّعة), green-chili 2]
  timer: 40
  skill: [bake]
  cue: تلين البامية ويتحمر الوجه.
- do: نعصر عليه الليمون عند التقديم.
  add: [lemon 1]
