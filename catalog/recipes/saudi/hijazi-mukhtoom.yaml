title: مختوم بامية
aliases: [مختوم حجازي, مختوم, Hijazi Okra Mukhtoom]
about: إدام حجازي ثخين يُترك على نار هادئة حتى لا يبقى فيه إلا الدسم والصلصة.
course: main
serves: 4
minutes: {prep: 20, cook: 110}
picture: stew red
steps:
- do: نحمّر اللحم والبصل في السمن 10 دقائق.
  add: [lamb 600 g (مكعبات), onion 2 (مفروم), ghee 2 tbsp or vegetable-oil]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الثوم والبهارات والماء ونطهو مغطى 55 دقيقة.
  add: [garlic 5, black-pepper 1 tsp, cinnamon 0.5 tsp, water 2.5 cup]
  timer: 55
  skill: [simmer]
  cue: يطرى اللحم.
- do: نحمّر البامية في الزيت 7 دقائق.
  add: [okra 500 g, vegetable-oil 3 tbsp]
  timer: 7
  skill: [pan-fry]
  cue: تتبقع.
- do: نرصها فوق اللحم مع الطماطم والملح، ونغطي على أهدأ نار 35 دقيقة دون تحريك، ثم نعصر الليمون.
  add: [tomato 4 (مبشورة), salt 1.75 tsp, lemon 0.5]
  timer: 35
  skill: [stew]
  cue: تثخن الصلصة ويظهر الدسم.
