title: تمن باقلاء
aliases: [تمن باگلة, تمن باجلة وشبنت, Timman Bagilla]
about: أرز الربيع في العراق، يخضرّ بالشبت والباقلاء الطرية ويُطبخ بمرق اللحم.
course: main
serves: 5
minutes: {prep: 25, cook: 120}
picture: rice-platter green
steps:
- do: نسلق الموزات مع البصل والهيل والملح في ماء يغمرها، مغطاة على نار هادئة 90 دقيقة، ونصفي المرق.
  add: [lamb-shank 1.2 kg, onion 1, cardamom 5, salt 1 tsp]
  timer: 90
  skill: [simmer]
  cue: ينفصل اللحم عن العظم.
- do: نقلّب الفول الأخضر والشبت في الزيت 5 دقائق.
  add: [fresh-fava 400 g (مقشر), dill 2 (مفروم), vegetable-oil 4 tbsp]
  timer: 5
  cue: تفوح رائحة الشبت.
- do: نضيف الأرز المغسول والملح ومن المرق ما يعلوه بسنتيمتر ونصف، ونغطيه بعد الغليان على نار هادئة 22 دقيقة.
  add: [basmati-rice 2.5 cup, salt 1.5 tsp]
  timer: 22
  skill: [absorb-rice]
  cue: يجف المرق وتنضج الحبة.
- do: نقلّبه بالشوكة ونغرفه، ونضع اللحم فوقه.
