title: فسنجون
aliases: [فسنجان, دجاج بالجوز والرمان, Fesenjan]
about: يخنة جيلان في شمال إيران، يُطبخ جوزها حتى يُخرج زيته.
course: main
serves: 5
minutes: {prep: 15, cook: 130}
equipment: [محضر طعام]
picture: stew dark
steps:
- do: نطحن الجوز ناعمًا، ونطبخه مع الماء نصف مغطى على نار هادئة 70 دقيقة ونحرّكه بين حين وآخر.
  add: [walnut 300 g, water 900 ml]
  timer: 70
  skill: [simmer]
  cue: يظهر زيته على الوجه.
- do: نحمّر الدجاج والبصل في الزيت مع الكركم والملح 10 دقائق.
  add: [chicken-thigh 1 kg, onion 1 (مبشور), vegetable-oil 2 tbsp, turmeric 0.5 tsp, salt 1.5 tsp]
  timer: 10
  cue: يصير ذهبيًا.
- do: نضيفه إلى الجوز مع دبس الرمان والسكر ونغطيه على نار هادئة 50 دقيقة، ونحرّك القاع ونزيد ماء ساخنًا إن ثقلت الصلصة.
  add: [pomegranate-molasses 150 ml, sugar 2 tbsp]
  timer: 50
  cue: تصير الصلصة بنية داكنة وينفصل الدجاج عن العظم.
