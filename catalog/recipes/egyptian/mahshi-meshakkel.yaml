title: محشي مشكل مصري
aliases: [محشي كوسة وباذنجان وفلفل, محشي بتنجان, Egyptian Mixed Mahshi]
about: حلة الصيف، كوسا وباذنجان أبيض وفلفل تُرصّ واقفة بخلطة واحدة.
course: main
labels: [classic, ramadan, guests]
serves: 6
minutes: {prep: 65, cook: 60}
equipment: [مقوار]
picture: stuffed red
steps:
- do: نقوّر الكوسا والباذنجان ونفرغ الفلفل الرومي، ونترك الباذنجان في ماء كي لا يسودّ.
  add: [zucchini 700 g (صغيرة), baby-eggplant 700 g, green-bell-pepper 4 (صغير)]
  skill: [core]
- do: نشوّح البصل والثوم في الزيت، ونضيف الطماطم ونطبخها 12 دقيقة.
  add: [onion 2 (مفروم), garlic 3 (مهروس), vegetable-oil 5 tbsp, passata 2 cup]
  timer: 12
  skill: [reduce]
  cue: تثخن قليلًا.
- do: نخلطها بالأرز المغسول والشبت والبقدونس والنعناع والملح والفلفل الأسود.
  add: [short-grain-rice 2.5 cup, dill 1, parsley 1, dried-mint 1 tsp, salt 2.5 tsp, black-pepper 1 tsp]
- do: نحشو الخضار إلى ثلاثة أرباعها، ونرصّها واقفة في القدر.
  skill: [stuff]
- do: نذيب معجون الطماطم والملح في المرق الساخن ونصبه إلى منتصفها، ونغطيها على نار هادئة 45 دقيقة.
  add: [tomato-paste 1 tbsp, salt 0.5 tsp, chicken-stock 3 cup or water]
  timer: 45
  skill: [simmer]
  cue: ينضج الأرز عند الفوهات.
