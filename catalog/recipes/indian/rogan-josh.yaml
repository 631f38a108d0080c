title: روغان جوش
aliases: [روجان جوش, لحم كشميري, Rogan Josh]
about: لحم كشمير الأحمر، يُطبخ على طريقة البانديت بالشمر والزنجبيل الجاف بلا بصل ولا طماطم.
course: main
serves: 4
minutes: {prep: 15, cook: 105, wait: 10}
picture: curry red
steps:
- do: نسخّن زيت الخردل مع البهارات الصحيحة، ونحمّر اللحم مع الحلتيت على نار عالية 12 دقيقة.
  add: [mustard-oil 5 tbsp or vegetable-oil, black-cardamom 2, clove 4, cinnamon-stick 1, bay-leaf 2, bone-in-lamb 1 kg, asafoetida 0.25 tsp optional]
  timer: 12
  skill: [brown]
  cue: يصير بنيًا من كل جانب.
- do: نخفق الزبادي مع الفلفل الكشميري، ونهدّئ النار ونضيفه على دفعات مع التحريك 8 دقائق.
  add: [yogurt 250 g or coconut-yogurt, kashmiri-chili 1.5 tbsp]
  timer: 8
  skill: [cook-yogurt]
  cue: يظهر زيت أحمر على الوجه.
- do: نضيف الشمر والزنجبيل المطحون والملح والماء، ونغطي على نار هادئة 80 دقيقة.
  add: [fennel-seed 1 tbsp (مطحونة), ground-ginger 2 tsp, salt 2 tsp, water 2 cup]
  timer: 80
  skill: [braise]
  cue: يكاد اللحم ينفصل عن العظم.
- do: ننثر الغارام ماسالا ونتركه مغطى 10 دقائق قبل التقديم.
  add: [garam-masala 0.5 tsp]
  wait: 10
