title: مرقة يابسة عراقية
aliases: [تمن ويابسة, فاصوليا يابسة عراقية, Iraqi White Bean Stew]
about: يسميها العراقيون اليابسة وحسب، وتأتي في المطاعم صحنًا ملازمًا للتمن.
course: main
serves: 6
minutes: {prep: 10, cook: 125, wait: 600}
picture: beans red
steps:
- do: ننقع الفاصوليا 10 ساعات ونصفيها.
  add: [white-bean 400 g]
  wait: 600
- do: نغليها بقوة في ماء جديد 15 دقيقة ونصفيها.
  timer: 15
  cue: تنتفخ الحبات.
- do: نحمّر اللحم والبصل في الزيت، ونضيف الفاصوليا واللومي والماء ونغطيها على نار هادئة 80 دقيقة.
  add: [bone-in-lamb 600 g, onion 1 (مفروم), vegetable-oil 2 tbsp, dried-lime 2, water 1.75 l]
  timer: 80
  skill: [stew]
  cue: تُهرس الحبة بسهولة.
- do: نضيف معجون الطماطم والكركم والملح ونكمل 25 دقيقة.
  add: [tomato-paste 4 tbsp, turmeric 0.5 tsp, salt 2.5 tsp]
  timer: 25
  cue: يثخن المرق.
