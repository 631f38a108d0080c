title: حسوة إيلان
aliases: [حريرة إيلان, حساء الدخن المغربي, Moroccan Millet Soup]
about: إيلان هو الدخن بالأمازيغية، وحساؤه الرمادي يُقدَّم عادة للنفساء والناقهين.
course: soup
serves: 4
minutes: {prep: 5, cook: 29}
picture: soup cream
steps:
- do: نحمّص دقيق الدخن في قدر جافة على نار هادئة 4 دقائق، ثم نرفعه عن النار.
  add: [millet-flour 100 g]
  timer: 4
  skill: [toast]
  cue: تفوح رائحته.
- do: نصب الماء البارد مع الخفق، ونضيف الملح واليانسون ونطهو 20 دقيقة مع التحريك.
  add: [water 800 ml, salt 0.75 tsp, anise 1 tsp]
  timer: 20
  skill: [simmer]
  cue: يثخن الحساء.
- do: نضيف الحليب ونسخّنه 5 دقائق، ونقدمه بالعسل.
  add: [milk 400 ml or rice-milk, honey 2 tbsp optional]
  timer: 5
  cue: يبدأ يغلي.
