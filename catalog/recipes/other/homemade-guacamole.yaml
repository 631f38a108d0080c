title: جواكامولي
aliases: [غواكامولي, جواكامول, قواكامولي, صوص الأفوكادو, تغميسة الأفوكادو, Guacamole]
about: غموس مكسيكي من الأفوكادو المهروس خشنًا. نختار له حبات تلين تحت ضغطة خفيفة.
course: sauce
serves: 4
minutes: {prep: 12}
picture: dip green
steps:
- do: نفرم البصل والفلفل الحار والكزبرة الخضراء ناعمًا، وندقها مع الملح حتى تخرج عصارتها.
  add: [red-onion 0.5, jalapeno 1 optional or green-chili, cilantro 0.25, salt 0.5 tsp]
  skill: [chop, pound]
- do: نشق الأفوكادو ونخرج النواة واللب بملعقة، ونهرس اللب بالشوكة مع عصير الليمون ونترك فيه قطعًا.
  add: [avocado 3 (ناضج), lime-juice 2 tbsp or lemon-juice]
  skill: [mash]
- do: نقلّب فيه خليط البصل والطماطم برفق.
  add: [tomato 1 (مكعبات صغيرة دون بذور)]
- do: نقدمه فورًا مع رقائق التورتيلا. إن تأخر التقديم ألصقنا نايلون التغليف بسطحه ووضعناه في الثلاجة كي لا يسودّ.
  add: [tortilla-chips 100 g optional, cling-film optional]
