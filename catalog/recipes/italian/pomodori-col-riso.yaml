title: طماطم روما المحشوة بالأرز
aliases: [بندورة محشية إيطالية, Pomodori col Riso]
about: تُخبز بين قطع البطاطس، ويحملها أهل روما إلى الشاطئ صيفًا.
course: main
serves: 4
minutes: {prep: 25, cook: 60, wait: 60}
equipment: [فرن, خلاط]
picture: stuffed red ball
steps:
- do: نقطع قمم الطماطم ونحتفظ بها، ونفرغ لبّها ونطحنه مع الثوم والريحان.
  add: [tomato 8 (كبيرة), garlic 2, basil 15 g]
  skill: [core, blend]
- do: ننقع الأرز في العصير مع زيت الزيتون والملح ساعة.
  add: [arborio-rice 180 g, olive-oil 3 tbsp, salt 1 tsp]
  wait: 60
  skill: [soak]
- do: نملأ ثلاثة أرباع كل حبة بالأرز وعصيره ونغطيها. نصفّها في صينية وحولها البطاطس متبلة بزيت الزيتون والأوريغانو والملح وما بقي من العصير.
  add: [potato 600 g (فصوص), olive-oil 3 tbsp, oregano 1 tsp, salt 0.5 tsp]
  skill: [stuff]
- do: نخبزها في فرن مسخّن مسبقًا على 180 درجة 60 دقيقة ونقدمها دافئة.
  timer: 60
  skill: [bake]
  cue: ينضج الأرز وتتجعد القشور.
