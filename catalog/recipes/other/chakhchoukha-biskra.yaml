title: شخشوخة بسكرية
aliases: [شخشوخة, شخشوخة بسكرة, Chakhchoukha]
about: رقاق سميد يُفتّ باليد ويُسقى بمرق حار، طبق الأعراس في بسكرة.
course: main
serves: 6
minutes: {prep: 60, cook: 125, wait: 45}
equipment: [صاج]
picture: fatteh red
steps:
- do: نعجن السميد والملح بالماء حتى تصير العجينة طرية مطاطة، ونقسمها كرات مدهونة بالزيت نتركها 45 دقيقة.
  add: [fine-semolina 600 g, salt 1.5 tsp, water 400 ml, vegetable-oil 5 tbsp]
  wait: 45
  skill: [knead]
- do: نحمّر اللحم والبصل والثوم في الزيت مع معجون الطماطم ورأس الحانوت والبابريكا 10 دقائق.
  add: [bone-in-lamb 1 kg, onion 2 (مبشور), garlic 4, vegetable-oil 3 tbsp, tomato-paste 3 tbsp, ras-el-hanout 1 tbsp, paprika 2 tsp]
  timer: 10
  cue: يحمرّ الزيت.
- do: نضيف الماء والملح ونغطيه على نار هادئة 90 دقيقة، ونضيف الحمص والبطاطس والفلفل في ثلثها الأخير.
  add: [water 2 l, salt 2 tsp, cooked-chickpea 240 g, potato 2 (أرباع), green-chili 4]
  timer: 90
  cue: يلين اللحم ويبقى المرق وفيرًا.
- do: نمط كل كرة حتى تشف، ونخبزها على صاج حام دقيقة لكل وجه.
  timer: 1
  skill: [stretch-dough, griddle]
  cue: تجف وتتبقع قليلًا.
- do: نفتّ الرقاق قطعًا صغيرة ونسقيه بالمرق حتى يرتوي، ونضع فوقه اللحم والخضار.
