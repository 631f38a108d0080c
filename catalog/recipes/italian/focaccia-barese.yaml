title: فوكاتشا بالطماطم والزيتون
aliases: [فوكاشيا باري, Focaccia Barese]
about: تدخل البطاطس المسلوقة في عجينها في باري فتبقيه طريًا.
course: bread
serves: 8
minutes: {prep: 25, cook: 50, wait: 165}
equipment: [فرن, صينيتان مستديرتان]
picture: topped-bread red
steps:
- do: نسلق البطاطس 20 دقيقة، ثم نهرسها ونتركها تفتر.
  add: [potato 150 g (مقطعة)]
  timer: 20
  skill: [boil, mash]
  cue: تطرى تمامًا.
- do: نعجنها مع الدقيق والسميد والماء والخميرة والملح عجينة لزجة، ونخمّرها ساعتين.
  add: [flour 300 g, fine-semolina 200 g, water 350 ml, yeast 1.5 tsp, salt 2 tsp]
  wait: 120
  skill: [knead, proof]
- do: نمدها في الصينيتين فوق زيت الزيتون ونتركها 45 دقيقة.
  add: [olive-oil 4 tbsp]
  wait: 45
- do: نشق الطماطم باليد فوقها ونغرزها مع الزيتون، ونرش الأوريغانو وزيت الزيتون.
  add: [cherry-tomato 400 g, black-olive 80 g, oregano 2 tsp, olive-oil 2 tbsp]
- do: نخبزها على الرف السفلي في فرن مسخّن مسبقًا على 240 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: تقرمش الحواف وتتحمر.
