title: أومورايس
aliases: [أومليت الأرز الياباني, اومو رايس, Omurice]
about: أرز بالكاتشب ملفوف في عجة، من أطباق المقاهي اليابانية ذات الطابع الغربي.
course: main
serves: 2
minutes: {prep: 12, cook: 14}
picture: omelette yellow oval
steps:
- do: نشوّح الدجاج والبصل في الزبدة مع الملح 6 دقائق.
  add: [chicken-breast 150 g (مكعبات صغيرة), onion 0.5 (مفروم ناعمًا), butter 15 g or vegetable-oil, salt 0.5 tsp]
  timer: 6
  skill: [saute]
  cue: لا أثر للون الوردي.
- do: نضيف الكاتشب والبازلاء والأرز المطبوخ ونقلّب 4 دقائق.
  add: [ketchup 3 tbsp, green-pea 40 g, cooked-rice 320 g]
  timer: 4
  cue: يحمر الأرز ويسخن.
- do: نخفق البيض، ونطهو نصفه في الزيت قرصًا رقيقًا دقيقتين.
  add: [egg 4, vegetable-oil 2 tsp]
  timer: 2
  cue: يتماسك وجهه.
- do: نضع نصف الأرز في وسطه ونطويه ونقلبه في طبق، ونكرر ونزيّن بالكاتشب.
  add: [ketchup 1 tbsp]
