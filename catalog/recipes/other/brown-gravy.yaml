title: صوص الجريفي
aliases: [صوص جريفي, صوص غريفي, جريفي صوص, صلصة الجريفي, الصوص البني, براون صوص, Brown Gravy]
about: صلصة بنية من مرق اللحم تُصب على البطاطس المهروسة والستيك، ولونها من تحميص الدقيق.
course: sauce
serves: 6
minutes: {prep: 5, cook: 14}
equipment: [مضرب يدوي]
picture: sauce brown
steps:
- do: نذيب الزبدة في قدر صغير على نار متوسطة، ونضيف الدقيق ونحرّكه دون توقف 6 دقائق.
  add: [butter 45 g or vegetable-oil 3 tbsp, flour 35 g or rice-flour]
  timer: 6
  skill: [roux]
  cue: يصير بنيًا فاتحًا وتفوح رائحة التحميص، دون نقاط سوداء.
- do: نبعد القدر عن النار، ونصب المرق على دفعات صغيرة مع الخفق، ونحذر البخار عند أول دفعة.
  add: [meat-stock 550 ml or chicken-stock]
  skill: [whisk]
- do: نضيف بودرة البصل والفلفل الأسود وصلصة الصويا، ونتركه يغلي برفق على نار هادئة 8 دقائق مع التحريك.
  add: [onion-powder 0.5 tsp, black-pepper 0.5 tsp, soy-sauce 2 tsp optional or coconut-aminos]
  timer: 8
  skill: [simmer]
  cue: يغلف ظهر الملعقة ويبقى سهل الصب.
- do: نتذوقه ونضبط الملح ونقدمه ساخنًا. إن ثخن وهو ينتظر خففناه بماء ساخن.
  add: [salt]
