title: الطاجين الأمازيغي بالخضر
aliases: [طاجين اللحم والخضر, طاجين سوسي, Berber Tagine]
about: طاجين الأطلس اليومي، تُرصّ خضره هرمًا فوق اللحم وينضج بماء قليل دون تحريك.
course: main
labels: [classic]
serves: 4
minutes: {prep: 25, cook: 135}
equipment: [طاجين]
picture: tagine orange
steps:
- do: نخلط البهارات والملح، ونتبّل بنصفها اللحم وبنصفها الجزر والبطاطس والكوسا.
  add: [ground-ginger 1.5 tsp, turmeric 1 tsp, paprika 1 tsp, black-pepper 0.5 tsp, salt 1.5 tsp, bone-in-lamb 700 g, carrot 3 (أصابع), potato 3 (أرباع طولية), zucchini 2 (أرباع طولية)]
- do: نضع زيت الزيتون والبصل والثوم في الطاجين واللحم فوقها، ونطهو على نار متوسطة إلى هادئة 15 دقيقة.
  add: [olive-oil 5 tbsp, onion 2 (حلقات), garlic 3]
  timer: 15
  cue: يذبل البصل.
- do: نرصّ الجزر ثم البطاطس هرمًا حول اللحم، ونصب الماء دافئًا ونغطي على نار هادئة 80 دقيقة.
  add: [water 300 ml]
  timer: 80
  skill: [layer, simmer]
  cue: يبدأ الجزر يلين.
- do: نضيف الكوسا والطماطم والبقدونس والزيتون، ونكمل 40 دقيقة تحت الغطاء.
  add: [tomato 1 (حلقات), parsley 0.25, green-olive 60 g]
  timer: 40
  cue: ينفصل اللحم عن العظم ويبقى مرق قليل.
