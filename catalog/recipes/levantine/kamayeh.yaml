title: كماية باللحمة
aliases: [مفركة كمأة, كمأة باللحم, Kamayeh]
about: كمأة البادية السورية التي تظهر بعد رعد الشتاء، تُطبخ بأقل التوابل.
course: main
serves: 4
minutes: {prep: 30, cook: 55, wait: 30}
picture: saute brown
steps:
- do: ننقع الكمأة في الماء 30 دقيقة، ثم نفركها ونقشّرها حتى لا يبقى رمل ونقطّعها.
  add: [desert-truffle 700 g, water]
  wait: 30
  skill: [soak]
- do: نسلقها في ماء جديد 10 دقائق، ثم نرفعها بمغرفة مثقبة ليبقى الرمل في القاع.
  add: [water]
  timer: 10
  skill: [boil]
  cue: يترسب ما بقي من رمل.
- do: نحمّر اللحم والبصل في السمن 10 دقائق.
  add: [lamb 400 g (مكعبات صغيرة), onion 1 (مفروم), ghee 3 tbsp or olive-oil]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الكمأة والماء والفلفل الأسود والملح، ونطهو مغطى 35 دقيقة.
  add: [water 1.25 cup, black-pepper 0.75 tsp, salt 1.25 tsp]
  timer: 35
  skill: [stew]
  cue: يطرى اللحم ويقل السائل.
