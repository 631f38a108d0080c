title: مفتقة
aliases: [مفتأة, مربى الحلبة والعسل الأسود, Mefattaa]
about: معجون العطارين الأسود من عسل القصب والحلبة والسمسم، يؤكل بالملعقة في الشتاء.
course: sweet
serves: 14
minutes: {prep: 10, cook: 27}
picture: dip dark
steps:
- do: نحمّص السمسم والفول السوداني 5 دقائق ونرفعهما.
  add: [sesame 80 g, peanut 80 g optional]
  timer: 5
  skill: [toast]
  cue: يصير السمسم ذهبيًا.
- do: نقلّب الدقيق في الزيت على نار هادئة 6 دقائق، ثم نضيف الحلبة وحبة البركة والشمر والقرفة.
  add: [flour 50 g or rice-flour, vegetable-oil 130 ml, fenugreek 3 tbsp, nigella 1 tbsp, fennel-seed 1 tsp (مطحونة), cinnamon 1 tsp]
  timer: 6
  cue: يصفرّ الدقيق.
- do: نضيف العسل الأسود ونقلّب على أهدأ نار 15 دقيقة.
  add: [molasses 500 g]
  timer: 15
  skill: [simmer]
  cue: يثخن كالمربى.
- do: نقلّب فيه السمسم والفول السوداني، ونحفظه في برطمان حين يبرد.
