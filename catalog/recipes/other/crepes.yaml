title: كريب حلو
aliases: [كريب, عجينة الكريب, كريب بالنوتيلا, Crepes]
about: رقائق من منطقة بريتاني الفرنسية، تُفرد بإمالة المقلاة.
course: sweet
labels: [classic, kids]
serves: 4
minutes: {prep: 10, cook: 20, wait: 30}
picture: pancakes cream triangle
steps:
- do: نخفق الدقيق والسكر والملح مع البيض، ونضيف الحليب تدريجيًا ثم الزبدة.
  add: [flour 150 g, sugar 1 tbsp, salt pinch, egg 2, milk 375 ml or rice-milk, butter 30 g (مذابة) or vegetable-oil]
- do: نترك الخليط 30 دقيقة.
  wait: 30
- do: نصب مغرفة صغيرة في مقلاة ساخنة لا تلصق ونديرها فورًا لتغطي القاع، ونطهوها دقيقة لكل وجه.
  timer: 1
  skill: [griddle]
  cue: ترتفع حوافها وتتبقع بالذهبي.
- do: نحشوها بشوكولاتة الدهن والموز ونطويها.
  add: [chocolate-spread 100 g or strawberry-jam, banana 2 (دوائر)]
