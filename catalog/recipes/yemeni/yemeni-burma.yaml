title: برمة لحم
aliases: [برمة, لحم برمة, Yemeni Burma]
about: لحم يُسلق ببطء في جرة فخار ضيقة الفم، فيخرج بمرق مركّز قليل البهار.
course: main
labels: [guests]
serves: 4
minutes: {prep: 15, cook: 160}
equipment: [برمة فخار]
picture: stew yellow
steps:
- do: نضع اللحم والماء في البرمة، ونسخنها تدريجيًا 20 دقيقة ونرفع الرغوة.
  add: [lamb-shank 1.4 kg, water 1.25 l]
  timer: 20
  skill: [skim]
  cue: يغلي المرق ويصفو.
- do: نضيف البصل والثوم والبهارات، ونغطي على أهدأ نار ساعتين.
  add: [onion 2 (مفروم), garlic 5, cumin 1 tsp, black-peppercorn 1 tsp, turmeric 0.5 tsp, cardamom 4]
  timer: 120
  skill: [braise]
  cue: ينفصل اللحم عن العظم.
- do: نضيف البطاطس والفلفل الحار والملح ونطهو 20 دقيقة، ونقدم المرق أولًا ثم اللحم.
  add: [potato 2 (أرباع), green-chili 2, salt 2 tsp]
  timer: 20
  skill: [simmer]
  cue: تلين البطاطس.
