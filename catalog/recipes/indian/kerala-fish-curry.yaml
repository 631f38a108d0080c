title: كاري سمك كيرلا الأحمر
aliases: [مين كاري, صالونة سمك كيرلا, Kerala Red Fish Curry]
about: كاري حامض حار يُطبخ في الفخار، ويزداد طعمه حين يرتاح.
course: main
serves: 4
minutes: {prep: 15, cook: 28, wait: 45}
picture: curry red
steps:
- do: ننقع الكوكم في الماء الدافئ 15 دقيقة.
  add: [kokum 15 g or tamarind 20 g, water 2 cup]
  wait: 15
  skill: [soak]
- do: نفرقع بذور الخردل والحلبة في زيت جوز الهند، ونشوّح الشالوت والزنجبيل والثوم وورق الكاري 7 دقائق.
  add: [mustard-seed 0.5 tsp, fenugreek-seed 0.25 tsp, coconut-oil 3 tbsp, shallot 100 g, ginger 25 g (مفروم), garlic 6, curry-leaf 15]
  timer: 7
  skill: [tasha, saute]
  cue: يشقرّ الشالوت.
- do: نهدّئ النار ونقلّب الفلفل الكشميري والكركم، ثم نصب الكوكم بمائه مع الملح ونغلي 5 دقائق.
  add: [kashmiri-chili 2 tbsp, turmeric 0.5 tsp, salt 1.5 tsp]
  timer: 5
  cue: يصير المرق أحمر قانيًا.
- do: نضيف السمك ونطهو على نار هادئة 14 دقيقة دون تقليب.
  add: [kingfish 650 g or sardine (قطع)]
  timer: 14
  skill: [simmer]
  cue: ينضج السمك ويطفو الزيت.
- do: نتركه مغطى 30 دقيقة قبل التقديم.
  wait: 30
