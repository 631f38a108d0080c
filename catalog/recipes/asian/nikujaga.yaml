title: نيكوجاغا
aliases: [يخنة اللحم والبطاطس اليابانية, Nikujaga]
about: يخنة البيوت اليابانية، بطاطسها هي الأصل واللحم للنكهة.
course: main
serves: 4
minutes: {prep: 15, cook: 26, wait: 15}
picture: stew golden
steps:
- do: نشوّح اللحم والبصل في الزيت 4 دقائق.
  add: [beef-steak 300 g (شرائح رقيقة), onion 1 (فصوص), vegetable-oil 1 tbsp]
  timer: 4
  skill: [saute]
  cue: يتغير لون اللحم.
- do: نضيف البطاطس والجزر والداشي وصلصة الصويا والسكر، ونطهو بغطاء موارب 20 دقيقة.
  add: [potato 600 g (قطع كبيرة), carrot 1 (قطع متوسطة), dashi 400 ml or water, soy-sauce 4 tbsp or coconut-aminos, sugar 2.5 tbsp]
  timer: 20
  skill: [stew]
  cue: تلين البطاطس ويقل المرق.
- do: نضيف بازلاء الثلج ونطفئ النار، ونتركها مغطاة 15 دقيقة لتتشرب.
  add: [snow-pea 50 g]
  wait: 15
