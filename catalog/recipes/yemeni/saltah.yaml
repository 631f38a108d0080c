title: سلتة
aliases: [سلته, سلتة صنعانية, Saltah]
about: غداء صنعاء اليومي، يصل إلى المائدة وهو يغلي في المقلى الحجري وعليه رغوة الحلبة.
course: main
labels: [classic, ramadan, guests]
serves: 4
minutes: {prep: 25, cook: 40, wait: 180}
equipment: [مقلى حجري]
picture: stew brown
steps:
- do: ننثر الحلبة على الماء وننقعها 3 ساعات.
  group: للحلبة
  add: [fenugreek 2 tbsp, water 1.5 cup]
  wait: 180
  skill: [soak]
- do: نسكب ماء النقع، ونخفق الحلبة حتى تبيض وتنتفش، ثم نخلطها بالكراث والفلفل الحار المسحوقين.
  add: [baladi-leek 30 g, green-chili 1]
  skill: [whisk]
- do: نشوّح البصل واللحم في الزيت على نار عالية 10 دقائق.
  group: للسلتة
  add: [onion 1 (مفروم), minced-beef 300 g, vegetable-oil 2 tbsp]
  timer: 10
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نضيف الثوم والطماطم والبطاطس والبامية والحوائج والملح والمرق، ونطهو على نار هادئة 25 دقيقة.
  add: [garlic 3, tomato 2 (مفرومة), potato 2 (مكعبات صغيرة), okra 150 g (مقطعة), hawaij 2 tsp, salt 1.25 tsp, meat-stock 3 cup]
  timer: 25
  skill: [stew]
  cue: تنهرس البطاطس بالملعقة.
- do: ننقلها إلى المقلى ونهرسها قليلًا، ونغليها على نار عالية 5 دقائق. نطفئ ونوزع الحلبة على وجهها ونقدمها مع خبز التنور.
  add: [tannour-bread 4 optional]
  timer: 5
  skill: [mash]
  cue: تفور من الأطراف.
