title: دجاج تندوري
aliases: [تندوري, فراخ تندوري, Tandoori Chicken]
about: دجاج البنجاب الأحمر، يُتبّل مرتين ويُشوى في الأصل في تنور الطين.
course: main
labels: [classic]
serves: 4
minutes: {prep: 20, cook: 40, wait: 380}
equipment: [فرن, صينية بشبك]
picture: grill red
steps:
- do: نشرّط الدجاج حتى العظم، ونفركه بعصير الليمون والملح ونتركه 20 دقيقة.
  add: [chicken-thigh 1.2 kg (بالعظم بلا جلد), lemon-juice 3 tbsp, salt 2 tsp]
  wait: 20
- do: نخلط الزبادي بمعجون الزنجبيل والثوم وزيت الخردل والبهارات، وندخل الخليط في الشقوق، ونبرّد الدجاج 6 ساعات.
  add: [greek-yogurt 200 g or coconut-yogurt, ginger-garlic-paste 2 tbsp, mustard-oil 2 tbsp or vegetable-oil, kashmiri-chili 1.5 tbsp, garam-masala 2 tsp, cumin 1 tsp, kasuri-methi 1 tbsp]
  wait: 360
  skill: [marinate]
- do: نشويه على الشبك في فرن ساخن على 230 درجة 35 دقيقة، ونقلبه في منتصفها.
  timer: 35
  skill: [roast]
  cue: تبلغ حرارته قرب العظم 74 درجة.
- do: ندهنه بالزبدة ونضعه تحت الشواية 4 دقائق، ونقدمه مع البصل الأحمر.
  add: [butter 30 g or vegetable-oil, red-onion 1 optional (حلقات)]
  timer: 4
  skill: [broil]
  cue: تسودّ بعض أطرافه.
