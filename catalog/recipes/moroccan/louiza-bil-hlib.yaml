title: اللويزة بالحليب
aliases: [لويزة مغربية, Moroccan Verbena Milk]
about: مشروب المساء في المقاهي والبيوت، تعطيه أوراق اللويزة عطرًا ليمونيًا.
course: drink
serves: 2
minutes: {prep: 3, cook: 5, wait: 6}
picture: hot-drink cream
steps:
- do: نسخّن الحليب والماء على نار متوسطة 5 دقائق.
  add: [milk 350 ml or oat-milk, water 100 ml]
  timer: 5
  cue: يوشك أن يغلي.
- do: نرفعه ونضيف اللويزة ونغطيه 6 دقائق، ثم نصفيه ونحلّيه بالعسل.
  add: [lemon-verbena 3, honey 2 tsp]
  wait: 6
  skill: [infuse]
  cue: يتلون الشراب وتفوح رائحته.
