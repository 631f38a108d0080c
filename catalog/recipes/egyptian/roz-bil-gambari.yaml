title: أرز بالجمبري إسكندراني
aliases: [رز أحمر بالجمبري, Alexandrian Shrimp Rice]
about: أرز أحمر بالطماطم والشبت، يُضاف إليه الجمبري في آخر الطبخ كي لا يقسو.
course: main
serves: 4
minutes: {prep: 15, cook: 38}
picture: rice-platter orange
steps:
- do: نشوّح البصل والثوم في الزيت 8 دقائق.
  add: [onion 2 (مفروم), garlic 4 (مهروس), vegetable-oil 4 tbsp]
  timer: 8
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف معجون الطماطم والأرز والكمون والملح ومرق الروبيان، وحين يغلي نغطيه على نار هادئة 15 دقيقة.
  add: [tomato-paste 2 tbsp, short-grain-rice 2 cup, cumin 1.5 tsp, salt 1.5 tsp, shrimp-stock 2.75 cup or water]
  timer: 15
  skill: [absorb-rice]
  cue: يجف المرق.
- do: ندس فيه الجمبري والشبت، ونغطيه 10 دقائق.
  add: [shrimp 450 g (مقشر ومنظف), dill 0.5 (مفروم)]
  timer: 10
  cue: يصير الجمبري ورديًا معتمًا.
