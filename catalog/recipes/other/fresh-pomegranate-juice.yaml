title: عصير رمان
aliases: [عصير الرمان الطازج, Pomegranate Juice]
about: يُخلط في نبضات قصيرة، لأن البذور إذا طُحنت جعلته مرًّا.
course: drink
serves: 4
minutes: {prep: 20}
equipment: [خلاط, مصفاة ناعمة]
picture: cold-drink red
steps:
- do: نشق الرمان أرباعًا ونفرط حبه في وعاء ماء، ثم نرفع القشر الأبيض الطافي ونصفّي الحب.
  add: [pomegranate 6]
- do: نضع الحب في الخلاط مع الماء، ونشغّله نبضات قصيرة.
  add: [water 150 ml (بارد)]
  skill: [blend]
  cue: ينفجر الحب وتبقى بذوره صحيحة.
- do: نمرره في المصفاة ضاغطين بملعقة، ونذوقه ونحلّيه بالسكر إن كان حامضًا، ثم نقدمه بالثلج.
  add: [sugar 2 tbsp optional, ice]
