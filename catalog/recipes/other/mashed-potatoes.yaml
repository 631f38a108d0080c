title: بطاطس مهروسة
aliases: [بطاطس بوريه, ماش بوتيتو, بطاطس بيوريه, بطاطا بوريه, بيوريه البطاطس, Mashed Potatoes]
about: تُهرس ساخنة باليد، فالخلاط يجعلها لزجة.
course: side
labels: [classic, kids]
serves: 4
minutes: {prep: 15, cook: 25}
picture: dip cream
steps:
- do: نقشّر البطاطس ونقطعها ونغمرها بماء بارد، ونسلقها 25 دقيقة.
  add: [potato 1 kg]
  timer: 25
  skill: [boil]
  cue: تتفتت بالشوكة.
- do: نصفيها ونترك بخارها يخرج، ونهرسها مع الزبدة.
  add: [butter 60 g or olive-oil 4 tbsp]
  skill: [mash]
- do: نضيف الحليب الساخن تدريجيًا مع الملح وجوزة الطيب.
  add: [milk 180 ml or vegetable-stock, salt 1.25 tsp, nutmeg pinch]
