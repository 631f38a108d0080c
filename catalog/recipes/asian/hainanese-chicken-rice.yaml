title: أرز بالدجاج الهايناني
aliases: [تشيكن رايس, ناسي أيام, Hainanese Chicken Rice]
about: طبق مهاجري هاينان في ماليزيا وسنغافورة، يُطهى أرزه بدهن الدجاجة ومرقها.
course: main
serves: 4
minutes: {prep: 25, cook: 70}
picture: rice-platter cream
steps:
- do: نغمر الدجاج بالماء مع الزنجبيل والبصل الأخضر والملح، ونطهوه بعد الغليان مغطى على أهدأ نار 45 دقيقة، ثم ننقله إلى ماء بارد ونحتفظ بمرقه.
  add: [chicken 1.3 kg, ginger 30 g, green-onion 3, salt 2 tsp]
  timer: 45
  skill: [poach]
  cue: يبلغ الفخذ 74 درجة.
- do: نشوّح الثوم والأرز المغسول في دهن الدجاج 3 دقائق.
  add: [garlic 4, jasmine-rice 380 g, poultry-fat 2 tbsp or vegetable-oil]
  timer: 3
  cue: يلمع الحب.
- do: نضيف المرق وورق الباندان والملح، وحين يغلي نغطيه على نار هادئة 17 دقيقة.
  add: [chicken-stock 540 ml (من السلق), pandan-leaf 2 optional, salt 0.5 tsp]
  timer: 17
  skill: [absorb-rice]
  cue: يجف المرق.
- do: ندق الفلفل الأحمر والزنجبيل والسكر مع عصير الليمون الأخضر.
  add: [red-chili 4, ginger 15 g, sugar 1 tsp, lime-juice 2 tbsp]
- do: نقطع الدجاج وندهنه بصلصة الصويا وزيت السمسم، ونقدمه مع الأرز والخيار وصلصة الفلفل.
  add: [soy-sauce 2 tbsp or coconut-aminos, sesame-oil 2 tsp optional, cucumber 1]
