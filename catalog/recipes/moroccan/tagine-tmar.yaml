title: طاجين اللحم بالتمر
aliases: [اللحم بالتمر المجهول, Lamb Tagine with Dates]
about: طاجين واحات درعة وتافيلالت، يُضاف تمره في الآخر حتى لا يذوب.
course: main
serves: 5
minutes: {prep: 20, cook: 125}
picture: tagine brown
steps:
- do: نقلّب اللحم مع البصل والزيت والبهارات والملح على نار متوسطة 10 دقائق.
  add: [lamb-shoulder 1.1 kg (قطع), onion 2 (مفروم), olive-oil 3 tbsp, ground-ginger 1.5 tsp, saffron pinch, black-pepper 1 tsp, salt 1.5 tsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الماء، ونغطي على نار هادئة 100 دقيقة.
  add: [water 550 ml]
  timer: 100
  skill: [stew]
  cue: يطرى اللحم.
- do: ننزع نوى التمر ونضع اللوز مكانه.
  add: [date 250 g, almond 40 g optional (محمص)]
- do: نضيف التمر والقرفة، ونطهو دون غطاء ولا تحريك 15 دقيقة.
  add: [cinnamon 1 tsp]
  timer: 15
  cue: يلين التمر ويثخن المرق.
