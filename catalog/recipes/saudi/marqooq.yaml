title: مرقوق
aliases: [مرقوق نجدي, مرقوق باللحم, Margoog]
about: رقائق من عجين البر تُلقى واحدة واحدة في مرق اللحم والخضار، من أطباق شتاء نجد.
course: main
labels: [classic]
serves: 6
minutes: {prep: 40, cook: 120, wait: 60}
picture: stew red
steps:
- do: نعجن الدقيق والملح والماء عجينة لينة، ونقسمها كرات صغيرة ونغطيها ساعة.
  group: للعجين
  add: [whole-wheat-flour 350 g, salt 0.75 tsp, water 230 ml]
  wait: 60
  skill: [knead]
- do: نحمّر اللحم والبصل في الزيت 10 دقائق.
  group: للمرق
  add: [bone-in-lamb 900 g, onion 2 (مفروم), vegetable-oil 3 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الطماطم ومعجونها والبهارات واللومي والملح والماء، ونطهو مغطى 70 دقيقة.
  add: [tomato 3 (مبشورة), tomato-paste 2 tbsp, gulf-spice 1 tbsp, dried-lime 2, salt 2.5 tsp, water 2.5 l]
  timer: 70
  skill: [simmer]
  cue: يطرى اللحم.
- do: نضيف القرع والكوسا والباذنجان ونطهو 15 دقيقة، ثم نرفع الخضار.
  add: [pumpkin 300 g (قطع كبيرة), zucchini 2 (قطع كبيرة), eggplant 1 (قطع كبيرة)]
  timer: 15
  skill: [simmer]
  cue: تلين دون أن تتفتت.
- do: نمط كل كرة باليدين حتى تشف، ونلقيها في المرق المغلي ونغمرها قبل إضافة التالية حتى لا تلتصق.
  skill: [stretch-dough]
  cue: تطفو الرقائق منفصلة.
- do: نطهو على نار هادئة 25 دقيقة، ونغرفه وفوقه الخضار واللحم.
  timer: 25
  skill: [simmer]
  cue: ينضج العجين ويثخن المرق.
