title: لحم سقطري مسلوق بالأرز
aliases: [لحم سقطري, Socotri Boiled Goat]
about: "ضيافة أهل سقطرى: ماعز يُسلق بالملح وحده، فيُشرب مرقه ثم يُؤكل مع الأرز."
course: main
serves: 6
minutes: {prep: 15, cook: 140}
picture: rice-platter white
steps:
- do: نغلي لحم الماعز في الماء 15 دقيقة ونرفع الرغوة.
  add: [goat 1.8 kg (بالعظم), water 3 l]
  timer: 15
  skill: [skim]
  cue: يصفو المرق.
- do: نضيف الملح ونطهو مغطى على نار هادئة 105 دقائق.
  add: [salt 4 tsp]
  timer: 105
  skill: [simmer]
  cue: ينفصل اللحم عن العظم.
- do: نغمر الأرز المغسول بمرق يعلوه بعقلة إصبع، ونطهوه مغطى على نار هادئة 20 دقيقة.
  add: [basmati-rice 650 g]
  timer: 20
  skill: [absorb-rice]
  cue: يتفلفل.
- do: نصب السمن على الأرز ونقدمه مع اللحم، وباقي المرق في أكواب.
  add: [ghee 3 tbsp or vegetable-oil]
