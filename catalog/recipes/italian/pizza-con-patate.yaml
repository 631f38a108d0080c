title: بيتزا روما بالبطاطس
aliases: [بيتزا الصينية بالبطاطس وإكليل الجبل, Pizza con Patate]
about: تُخبز في صوانٍ مستطيلة وتُباع في روما بالوزن.
course: main
serves: 4
minutes: {prep: 30, cook: 25, wait: 180}
equipment: [فرن, صينية كبيرة]
picture: pizza golden square
steps:
- do: نخلط الدقيق والماء والخميرة والملح ونعجن عجينة رخوة، ونغطيها ساعتين.
  add: [bread-flour 400 g, water 300 ml, yeast 1 tsp, salt 1.5 tsp]
  wait: 120
  skill: [knead, proof]
- do: نمدها بالأصابع في صينية مدهونة بزيت الزيتون ونتركها ساعة، وننقع البطاطس خلالها في ماء بارد.
  add: [olive-oil 2 tbsp, potato 500 g (شرائح رقيقة جدًا)]
  wait: 60
  skill: [soak]
- do: نجفف البطاطس ونتبلها بزيت الزيتون وإكليل الجبل والملح، ونصفّها متراكبة حتى الحواف.
  add: [olive-oil 3 tbsp, fresh-rosemary 2, salt 0.5 tsp]
- do: نخبزها على الرف السفلي في فرن مسخّن مسبقًا على 240 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: تتحمر أطراف البطاطس ويقرمش القاع.
