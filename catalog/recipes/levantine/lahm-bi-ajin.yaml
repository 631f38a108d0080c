title: لحم بعجين حلبي
aliases: [لحمة بعجين, Lahm bi Ajin]
about: أرغفة رقيقة جدًا باللحم والخضار، تُلف بعد عصرة ليمون.
course: main
serves: 6
minutes: {prep: 40, cook: 28, wait: 60}
equipment: [فرن, شوبك]
picture: topped-bread red disc
steps:
- do: نعجن الدقيق والخميرة والملح بالماء، ونتركها تختمر ساعة.
  group: للعجين
  add: [flour 450 g, yeast 1 tsp, salt 1 tsp, water 270 ml]
  wait: 60
  skill: [knead, proof]
- do: نفرم البصل والطماطم والفلفل الرومي والثوم والبقدونس ناعمًا جدًا ونصفي ماءها.
  group: للوجه
  add: [onion 1, tomato 2, red-bell-pepper 1, garlic 3, parsley 0.5]
  skill: [chop]
- do: نخلطها باللحم ومعجون الفلفل والبهار الحلو والملح.
  add: [minced-lamb 450 g, pepper-paste 1.5 tbsp, allspice 1 tsp, salt 1 tsp]
- do: نرقّ العجينة أقراصًا رقيقة جدًا، ونمدّ عليها طبقة خفيفة من الخليط.
  skill: [roll-dough]
- do: نخبزها دفعات في فرن مسخَّن إلى 260 درجة 7 دقائق، ونقدّمها مع الليمون.
  add: [lemon 2]
  timer: 7
  skill: [bake]
  cue: تتحمر الأطراف ولا أثر للون الوردي.
