title: فحسة
aliases: [فحسه, فحسة لحم, Fahsah]
about: لحم يُطهى حتى يتهرأ ثم يُفحس، أي يُفتَّت، في مرقه داخل المقلى الحجري.
course: main
labels: [classic, guests]
serves: 4
minutes: {prep: 20, cook: 135, wait: 180}
equipment: [مقلى حجري]
picture: stew brown
steps:
- do: ننقع الحلبة في الماء 3 ساعات، ثم نسكب ماءها ونخفقها حتى تصير رغوة بيضاء.
  group: للحلبة
  add: [fenugreek 2 tbsp, water 1.5 cup]
  wait: 180
  skill: [soak, whisk]
- do: نحمّر اللحم والبصل في الزيت على نار عالية 10 دقائق.
  group: للفحسة
  add: [stewing-beef 800 g, onion 2 (مفروم), vegetable-oil 3 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم من كل جانب.
- do: نضيف الثوم والحوائج والملح والماء، ونغطي ونطهو على نار هادئة ساعتين.
  add: [garlic 5 (مهروس), hawaij 1 tbsp, salt 1.5 tsp, water 1.25 l]
  timer: 120
  skill: [simmer]
  cue: يتفتت اللحم بالشوكة.
- do: نفتت اللحم في المقلى مع الطماطم والفلفل الحار، ونغمره بمرقه ونغليه 5 دقائق.
  add: [tomato 1 (مبشورة), green-chili 2 (مفروم)]
  timer: 5
  skill: [reduce]
  cue: يثخن المرق ويفور.
- do: نوزع الحلبة والكزبرة الخضراء على الوجه ونقدمها فورًا.
  add: [cilantro 2 tbsp (مفرومة)]
