title: باقلاء بالدهن
aliases: [باگلة بالدهن, تشريب باقلاء, Bagilla bil Dihin]
about: فطور الجمعة في العراق، خبز منقوع بماء الباقلاء فوقه بيض مقلي وبطنج.
course: breakfast
serves: 4
minutes: {prep: 10, cook: 130, wait: 720}
picture: fatteh brown
steps:
- do: ننقع الفول في ماء وفير 12 ساعة ثم نصفيه.
  add: [fava-bean 300 g (عريض)]
  wait: 720
- do: نغليه في الماء بقوة، ثم نغطيه على نار هادئة 120 دقيقة ونملّحه في آخرها.
  add: [water 2 l, salt 1.5 tsp]
  timer: 120
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نغمس قطع الخبز في ماء السلق ونفرشها في صحن، ونغرف الفول فوقها.
  add: [tannour-bread 3 or gluten-free-bread 8]
- do: نحمّر البصل في السمن، ثم نكسر البيض فوقه ونقليه 4 دقائق.
  add: [onion 1 (شرائح), ghee 4 tbsp or vegetable-oil, egg 4 optional]
  timer: 4
  skill: [pan-fry]
  cue: يتماسك كل ما في المقلاة وتتحمر أطرافه.
- do: نصب ما في المقلاة على الفول، ونرش النعناع ونعصر النارنج.
  add: [dried-mint 2 tsp (أو البطنج), bitter-orange 1 or lemon]
