title: دجاج مقلي مقرمش
aliases: [دجاج كرسبي, فراخ كنتاكي, دجاج مقلي, فراخ مقلية, Crispy Fried Chicken]
about: دجاج الجنوب الأمريكي، يطرّيه النقع في اللبن الرائب.
course: main
labels: [classic, kids]
serves: 4
minutes: {prep: 25, cook: 30, wait: 255}
picture: cutlet golden
steps:
- do: ننقع الدجاج في اللبن والملح والثوم في الثلاجة 4 ساعات.
  add: [chicken-pieces 1.2 kg, buttermilk 400 ml or soy-yogurt, salt 1.5 tsp, garlic 3]
  wait: 240
  skill: [marinate]
- do: نخلط الدقيق والنشا والبابريكا والبصل البودرة والزعتر والفلفل الأبيض والملح.
  add: [flour 280 g or gluten-free-flour or rice-flour, cornstarch 70 g, paprika 1 tbsp, onion-powder 2 tsp, dried-thyme 1 tsp, white-pepper 1 tsp, salt 1 tsp]
- do: نكبس القطع في الخليط ونتركها على شبك 15 دقيقة.
  wait: 15
- do: نقليها على دفعتين في زيت غزير على 165 درجة 14 دقيقة، ونصفيها على شبك نظيف.
  add: [vegetable-oil]
  timer: 14
  skill: [deep-fry]
  cue: تصير ذهبية غامقة وتبلغ 74 درجة عند العظم.
