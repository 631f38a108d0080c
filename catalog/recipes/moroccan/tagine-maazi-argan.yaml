title: طاجين الماعز بزيت أركان
aliases: [طاجين المعزي, طاجين حاحا, Goat Tagine with Argan Oil]
about: طاجين بلاد حاحا وسوس حيث يرعى الماعز شجر الأركان، ويُضاف زيته في الآخر ليبقى عطره.
course: main
serves: 4
minutes: {prep: 15, cook: 165}
equipment: [طاجين]
picture: tagine brown
steps:
- do: نقلّب اللحم في الطاجين مع زيت الزيتون والثوم والبهارات والملح على نار متوسطة إلى هادئة 15 دقيقة.
  add: [goat 1 kg (قطع بالعظم), olive-oil 2 tbsp, garlic 4, ground-ginger 1.5 tsp, turmeric 1 tsp, saffron pinch, salt 1.5 tsp]
  timer: 15
  cue: يتغير لون اللحم.
- do: نغطيه بالبصل ونصب الماء دافئًا، ونطهوه مغطى على نار هادئة ساعتين ونتفقد ماءه.
  add: [onion 3 (حلقات), water 350 ml]
  timer: 120
  skill: [simmer]
  cue: يطرى اللحم.
- do: نضيف الطماطم والزبيب والزعتر البري ونكمل 30 دقيقة.
  add: [tomato 2 (حلقات), raisin 60 g, dried-thyme 0.5 tsp]
  timer: 30
  cue: ينفصل اللحم عن العظم ويقل المرق.
- do: نطفئ النار ونسقي الطاجين بزيت أركان.
  add: [argan-oil 3 tbsp or olive-oil]
