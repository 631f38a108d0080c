title: أبو مردم
aliases: [لحم مردوم سيوي, مردم سيوة, Siwan Abu Mardam]
about: لحم يُدفن في برميل تحت رمل سيوة، وهذه طريقته في فرن البيت بقدر محكمة.
course: main
serves: 6
minutes: {prep: 25, cook: 225, wait: 240}
equipment: [فرن, قدر فرن بشبك]
picture: roast brown
steps:
- do: نشق اللحم شقوقًا وندعكه بالثوم وعصير الليمون وزيت الزيتون والملح والبهارات، ونبرّده 4 ساعات.
  add: [lamb-shoulder 2 kg, garlic 8 (مهروس), lemon-juice 4 tbsp, olive-oil 4 tbsp, salt 1 tbsp, cumin 2 tsp, coriander 2 tsp, black-pepper 1 tsp, turmeric 1 tsp]
  wait: 240
  skill: [marinate]
- do: نضع البطاطس والبصل والماء في قاع القدر واللحم على الشبك فوقها، ونحكم فوهتها بورق الألمنيوم ثم الغطاء.
  add: [potato 5 (أنصاف), onion 3 (أنصاف), water 1 cup, foil 2]
- do: نطهوه في فرن مسخّن مسبقًا على 160 درجة 210 دقائق دون أن نفتحه.
  timer: 210
  skill: [sealed-roast]
  cue: ينفصل عن العظم حين نكشفه.
- do: نكشفه بعيدًا عن البخار، ونحمّره على 230 درجة 15 دقيقة.
  timer: 15
  cue: يقرمش دهنه.
