title: أرنب بالزيتون على طريقة ليغوريا
aliases: [أرانب إيطالية بالزيتون, Coniglio alla Ligure]
about: من تلال غرب ليغوريا، ويُطبخ بزيتونها الصغير الداكن.
course: main
serves: 4
minutes: {prep: 15, cook: 75}
picture: stew brown
steps:
- do: نحمّر الأرنب في زيت الزيتون على نار متوسطة عالية 10 دقائق.
  add: [rabbit 1.3 kg (مقطع), olive-oil 4 tbsp]
  timer: 10
  skill: [brown]
  cue: يصير ذهبيًا.
- do: نضيف البصل والثوم وإكليل الجبل والغار ونقلّب 5 دقائق.
  add: [onion 1 (مفروم), garlic 2, fresh-rosemary 2, bay-leaf 2]
  timer: 5
  skill: [saute]
  cue: يلين البصل.
- do: نضيف الخل والمرق والزيتون والصنوبر والملح، ونغطي على نار هادئة 60 دقيقة.
  add: [grape-vinegar 1 tbsp, vegetable-stock 400 ml, black-olive 100 g, pine-nut 25 g optional, salt 1 tsp]
  timer: 60
  skill: [stew]
  cue: يكاد اللحم ينفصل عن العظم.
