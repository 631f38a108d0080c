title: حمص بطحينة
aliases: [حمص, حمص بالطحينة, Hummus]
about: أول صحون المازة الشامية، وسر نعومته سلق الحب حتى يتهرّى ثم طحنه مع الثلج.
course: side
labels: [classic, ramadan]
serves: 6
minutes: {prep: 15, cook: 70, wait: 720}
equipment: [محضّرة طعام]
picture: dip cream
steps:
- do: ننقع الحمص في ماء وافر 12 ساعة ثم نصفيه.
  add: [chickpea 250 g, water]
  wait: 720
  skill: [soak]
- do: نغليه في ماء جديد مع البيكربونات وننزع الرغوة، ثم نطهوه نصف مغطى على نار هادئة 60 دقيقة، ونزيد الماء إن نقص.
  add: [water 1.5 l, baking-soda 0.5 tsp]
  timer: 60
  skill: [boil, skim]
  cue: تُهرس الحبة بسهولة بين إصبعين.
- do: نصفيه ونشطفه، ونحتفظ بحبات للزينة، ونطحن الباقي مع الثوم والملح وعصير الليمون.
  add: [garlic 1, salt 1 tsp, lemon-juice 4 tbsp]
  skill: [blend]
- do: نضيف الطحينة والثلج ونتابع الطحن حتى يصير أملس فاتح اللون.
  add: [tahini 120 g or sunflower-seed-butter, ice 4]
- do: نفرده في صحن ونزيّنه بالحبات وزيت الزيتون والبقدونس والبابريكا والكمون، ونقدّمه مع الليمون.
  add: [olive-oil 3 tbsp, parsley 1 tbsp optional (مفروم), paprika 0.5 tsp optional, cumin 0.5 tsp optional, lemon 0.5 optional (أرباع)]
