title: إيدام لحم بالخضار
aliases: [ايدام لحم, ايدام لحم بالبطاطس, ايدام كوسة باللحم, صالونة لحم, صانونة لحم, Lamb Edam]
about: مرق أحمر باللحم والبطاطس والكوسا، يُغمس بالخبز أو يُصب على الأرز.
course: main
labels: [classic]
serves: 4
minutes: {prep: 15, cook: 105}
picture: stew red
steps:
- do: نحمّر اللحم في الزيت على نار عالية 12 دقيقة، ونضيف البصل في منتصفها.
  add: [lamb 600 g (مكعبات), vegetable-oil 2 tbsp, onion 2 (مفروم)]
  timer: 12
  skill: [brown]
  cue: يتحمر اللحم ويذبل البصل.
- do: نضيف الثوم والطماطم ومعجونها والكزبرة المطحونة والكمون والكركم، ونقلّب 5 دقائق.
  add: [garlic 3 (مهروس), tomato 2 (مفرومة), tomato-paste 2 tbsp, coriander 2 tsp, cumin 1 tsp, turmeric 0.5 tsp]
  timer: 5
  skill: [saute]
  cue: تذوب الطماطم.
- do: نصب الماء مع اللومي والملح، ونطهو في قدر مغطاة على نار هادئة 60 دقيقة.
  add: [water 900 ml (ساخن), dried-lime 1 (مثقوب), salt 1.5 tsp]
  timer: 60
  skill: [stew]
  cue: يكاد اللحم يطرى.
- do: نضيف البطاطس والجزر ونطهو 12 دقيقة.
  add: [potato 2 (مكعبات كبيرة), carrot 1 (حلقات)]
  timer: 12
  skill: [simmer]
  cue: تلين أطراف البطاطس.
- do: نضيف الكوسا ونكمل 12 دقيقة بلا غطاء.
  add: [zucchini 2 (قطع سميكة)]
  timer: 12
  skill: [simmer]
  cue: تنضج الخضار وينقطع اللحم بالملعقة.
