title: مكرونة جارية مطروحية
aliases: [مكرونة جارية, مكرونة بدوي, Matrouh Bedouin Pasta]
about: معكرونة بدو مطروح، تُطبخ في مرق الضأن البرقي ولا تُصفّى.
course: main
serves: 5
minutes: {prep: 15, cook: 90}
picture: short-pasta orange
steps:
- do: نحمّر اللحم والبصل في زيت الزيتون 10 دقائق.
  add: [bone-in-lamb 750 g, onion 2 (مفروم), olive-oil 3 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف معجون الطماطم والكركم والملح والفلفل الأسود والماء، ونغطيه على نار هادئة 65 دقيقة.
  add: [tomato-paste 4 tbsp, turmeric 1 tsp, salt 2.5 tsp, black-pepper 1 tsp, water 1.8 l]
  timer: 65
  skill: [stew]
  cue: يلين اللحم.
- do: نضيف المعكرونة والفلفل الحار والثوم، ونغليها مع التقليب 13 دقيقة.
  add: [elbow-macaroni 450 g or gluten-free-pasta, green-chili 3, garlic 4 (مهروس)]
  timer: 13
  cue: تنضج ويبقى حولها مرق ثخين.
