title: مرتباك حلو إندونيسي
aliases: [مارتاباك مانيس, تيرانغ بولان, Martabak Manis]
about: فطيرة ليلية سميكة مثقبة كخلية النحل، تُطوى على حشوتها.
course: sweet
serves: 6
minutes: {prep: 15, cook: 20, wait: 60}
picture: pancakes golden crescent
steps:
- do: نخفق الدقيق والسكر والبيض والماء والبيكنج باودر جيدًا، ونترك الخليط ساعة.
  add: [flour 250 g, sugar 45 g, egg 1, water 320 ml, baking-powder 0.5 tsp]
  wait: 60
  skill: [mix-batter]
- do: نحرّك فيه البيكربونات، ونصب نصفه في مقلاة صغيرة ثقيلة غير لاصقة بعد تسخينها، ونطهوه على نار دون المتوسطة 6 دقائق.
  add: [baking-soda 0.5 tsp]
  timer: 6
  cue: يمتلئ وجهه بالثقوب.
- do: نرش السكر ونغطيه 3 دقائق، ثم نكرر مع الباقي.
  add: [sugar 1 tbsp]
  timer: 3
  cue: يجف الوجه.
- do: ندهنه بالزبدة ونضع الشوكولاتة والفول السوداني والحليب المكثف، ونطويه ونقطعه.
  add: [butter 40 g or vegan-butter, chocolate 60 g optional (مبشورة), peanut 50 g optional, condensed-milk 4 tbsp or condensed-coconut-milk]
