title: جندوفلي إسكندراني
aliases: [جندوفلي بالثوم والليمون, بكلويز, Alexandrian Clams]
about: محار صغير يُفتح على البخار بالثوم والكرفس، ويُشرب مرقه من الصدف.
course: side
serves: 4
minutes: {prep: 15, cook: 12, wait: 60}
picture: saute cream
steps:
- do: ننقع المحار في ماء بارد مع الملح ساعة ثم نفركه ونشطفه، ونرمي المكسور وما لا ينغلق عند لمسه.
  add: [clam 1.2 kg, salt 2 tbsp (للنقع)]
  wait: 60
  skill: [soak]
- do: نشوّح الثوم والكرفس والفلفل الحار في زيت الزيتون 3 دقائق.
  add: [garlic 6 (مفروم), celery 2 (مفروم), green-chili 2, olive-oil 3 tbsp]
  timer: 3
  skill: [saute]
  cue: تفوح رائحة الثوم.
- do: نضيف المحار والكمون والماء، ونغطيه على نار عالية 8 دقائق.
  add: [cumin 1 tsp, water 0.5 cup]
  timer: 8
  skill: [steam]
  cue: تنفتح الأصداف.
- do: نرمي ما بقي مغلقًا، ونضيف عصير الليمون والشبت.
  add: [lemon-juice 3 tbsp, dill 2 tbsp (مفروم)]
