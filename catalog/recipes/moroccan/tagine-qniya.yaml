title: طاجين الأرنب بالبصل والزبيب
aliases: [القنية بالزبيب, Moroccan Rabbit Tagine]
about: القنية هي الأرنب في الدارجة، ويعوّض البصل والزبيب قلة دهن لحمها.
course: main
serves: 4
minutes: {prep: 20, cook: 100}
picture: tagine golden
steps:
- do: نحمّر الأرنب في زيت الزيتون مع الثوم والبهارات والملح على نار متوسطة 10 دقائق.
  add: [rabbit 1.3 kg (مقطع), olive-oil 5 tbsp, garlic 3, ground-ginger 1.5 tsp, ras-el-hanout 1 tsp, turmeric 1 tsp, salt 1.5 tsp]
  timer: 10
  skill: [brown]
  cue: تذهّب القطع.
- do: نضيف البصل والماء، ونغطي على نار هادئة 70 دقيقة.
  add: [onion 4 (شرائح), water 300 ml]
  timer: 70
  skill: [stew]
  cue: ينفصل اللحم عن العظم.
- do: نضيف الزبيب والقرفة والعسل، ونطهو دون غطاء 20 دقيقة.
  add: [raisin 120 g, cinnamon 1 tsp, honey 1 tbsp]
  timer: 20
  skill: [reduce]
  cue: ينتفخ الزبيب ويتعسّل البصل.
