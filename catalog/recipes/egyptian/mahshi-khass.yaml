title: محشي خس
aliases: [محشي ورق الخس, Egyptian Stuffed Lettuce]
about: محشي ريفي من ورق الخس البلدي الخارجي، أرق من الكرنب وأسرع نضجًا.
course: main
serves: 4
minutes: {prep: 50, cook: 45}
picture: rolls green finger
steps:
- do: نغمس ورق الخس في ماء مغلي دقيقة واحدة، ثم نبرّده وننزع عروقه.
  add: [lettuce 3]
  timer: 1
  skill: [blanch]
  cue: يذبل فقط.
- do: نشوّح البصل في الزيت مع الطماطم 10 دقائق.
  add: [onion 2 (مفروم), vegetable-oil 4 tbsp, passata 1 cup]
  timer: 10
  cue: تتسبك الصلصة.
- do: نخلطها بالأرز والشبت والكزبرة الخضراء والملح والكمون.
  add: [short-grain-rice 1.5 cup, dill 1, cilantro 0.5, salt 1.5 tsp, cumin 1 tsp]
- do: نلف الورق على الخلطة لفًا غير مشدود، ونرصّه في القدر فوق العروق.
  skill: [roll-leaves]
- do: نصب المرق الساخن ونغطيه على نار هادئة 30 دقيقة.
  add: [chicken-stock 1.5 cup or water]
  timer: 30
  skill: [simmer]
  cue: ينضج الأرز ويجف المرق.
