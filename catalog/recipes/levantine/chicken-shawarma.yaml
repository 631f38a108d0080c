title: شاورما دجاج
aliases: [شاورما سورية, شاورما فراخ, صاروخ شاورما, ساندويتش شاورما, Chicken Shawarma]
about: شاورما بيتية من الأفخاذ المتبلة، تُلف على الطريقة السورية بالثومية والمخلل وتُحمَّص.
course: main
labels: [classic, kids]
serves: 4
minutes: {prep: 20, cook: 32, wait: 240}
equipment: [فرن]
picture: wrap golden
steps:
- do: نتبّل الدجاج بالزبادي والخل والزيت والثوم والبهارات والملح، ونتركه في الثلاجة 4 ساعات.
  add: [chicken-thigh 800 g (بلا عظم), yogurt 4 tbsp or lemon-juice 2 tbsp, vinegar 2 tbsp, vegetable-oil 3 tbsp, garlic 4 (مهروس), shawarma-spice 1.5 tbsp, paprika 1 tsp, salt 1.25 tsp]
  wait: 240
  skill: [marinate]
- do: نفرده في صينية ونشويه في فرن مسخَّن إلى 230 درجة 28 دقيقة.
  timer: 28
  skill: [roast]
  cue: تتحمر أطرافه ويبلغ داخله 74 درجة.
- do: نقطّعه شرائح رقيقة، ونلفه في خبز الصاج مع الثومية والخيار المخلل.
  add: [saj-bread 4, toum 4 tbsp optional, pickled-cucumber 4]
  skill: [chop]
- do: ندهن اللفائف بعصارة الدجاج الباقية في الصينية ونحمّصها في مقلاة 4 دقائق.
  timer: 4
  skill: [toast]
  cue: يتقرمش الخبز.
