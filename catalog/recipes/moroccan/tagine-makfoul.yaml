title: طاجين المقفول
aliases: [مقفول, اللحم بالبصلة ومطيشة, Makfoul Tagine]
about: طاجين مراكشي يُقفل لحمه تحت طبقة من البصل والطماطم تُرشّ بالقرفة والسكر.
course: main
serves: 4
minutes: {prep: 20, cook: 150}
equipment: [طاجين]
picture: tagine red
steps:
- do: نقلّب اللحم في الطاجين مع زيت الزيتون والثوم والبهارات والملح على نار متوسطة إلى هادئة 10 دقائق.
  add: [lamb-shoulder 900 g (قطع), olive-oil 4 tbsp, garlic 2, ground-ginger 1.5 tsp, saffron pinch, black-pepper 0.5 tsp, salt 1.25 tsp]
  timer: 10
  cue: يتغير لون اللحم.
- do: نصب الماء دافئًا، ونغطي على نار هادئة 50 دقيقة.
  add: [water 200 ml]
  timer: 50
  skill: [simmer]
  cue: يبدأ اللحم يلين.
- do: نغطي اللحم بالبصل ثم الطماطم، ونرش القرفة والسكر، ونطهو مغطى 65 دقيقة.
  add: [onion 4 (حلقات سميكة), tomato 4 (أنصاف بلا بذور), cinnamon 1 tsp, sugar 2 tbsp]
  timer: 65
  skill: [layer]
  cue: يصير البصل شفافًا ويطرى اللحم.
- do: نكشف الطاجين ونسقي وجهه بمرقه 25 دقيقة على النار نفسها.
  timer: 25
  skill: [reduce]
  cue: يجف الماء ويتعسّل البصل.
