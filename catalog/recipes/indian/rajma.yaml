title: راجما
aliases: [فاصوليا حمراء هندية, راجما ماسالا, Rajma Masala]
about: كاري الفاصوليا الحمراء، غداء العطلة في بيوت البنجاب وجامو.
course: main
serves: 4
minutes: {prep: 15, cook: 125, wait: 480}
picture: beans red
steps:
- do: ننقع الفاصوليا 8 ساعات ونرمي ماء النقع.
  add: [kidney-bean 300 g]
  wait: 480
  skill: [soak]
- do: نغليها في الماء غليًا قويًا 15 دقيقة، وهذا ضروري لسلامتها.
  add: [water 1.6 l]
  timer: 15
  skill: [boil]
  cue: يستمر الغليان دون انقطاع.
- do: نضيف الهيل الأسود وورق الغار، ونغطي على نار هادئة 70 دقيقة.
  add: [black-cardamom 1, bay-leaf 2]
  timer: 70
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نحمّر البصل في الزيت، ثم نضيف معجون الزنجبيل والثوم والطماطم والبهارات ونسبّك، ويستغرق ذلك كله 18 دقيقة.
  add: [onion 2 (مبشور), vegetable-oil 4 tbsp, ginger-garlic-paste 1.5 tbsp, tomato 4 (مبشورة), coriander 1 tbsp, cumin 1 tsp, kashmiri-chili 2 tsp, garam-masala 1 tsp]
  timer: 18
  skill: [saute, reduce]
  cue: تصير الصلصة معجونًا لامعًا.
- do: نضيف الفاصوليا بمائها والملح، ونطهو دون غطاء 20 دقيقة ونهرس قليلًا منها.
  add: [salt 1.75 tsp]
  timer: 20
  cue: يثخن المرق.
