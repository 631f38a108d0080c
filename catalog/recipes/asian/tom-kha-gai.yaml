title: شوربة توم كا بالدجاج
aliases: [توم خا غاي, شوربة الدجاج بحليب جوز الهند, Tom Kha Gai]
about: كلمة كا تعني الخولنجان، وهو طعمها الأول قبل جوز الهند.
course: soup
serves: 4
minutes: {prep: 12, cook: 20}
picture: soup white
steps:
- do: نغلي المرق مع الخولنجان وعشبة الليمون وورق الليمون 7 دقائق.
  add: [chicken-stock 550 ml, galangal 40 g (شرائح), lemongrass 2, lime-leaf 5]
  timer: 7
  skill: [infuse]
  cue: يتعطر المرق.
- do: نضيف الدجاج والفطر وحليب جوز الهند والفلفل الحار، ونطهو دون غليان قوي 12 دقيقة.
  add: [chicken-thigh 400 g (لقم بلا عظم), mushroom 150 g (أنصاف), coconut-milk 400 ml, birds-eye-chili 2]
  timer: 12
  skill: [simmer]
  cue: لا أثر للون الوردي.
- do: نتبلها بعيدًا عن النار بصلصة السمك والسكر وعصير الليمون الأخضر والكزبرة الخضراء.
  add: [fish-sauce 2.5 tbsp or salt 1.25 tsp, sugar 1 tsp, lime-juice 3 tbsp, cilantro 0.25]
