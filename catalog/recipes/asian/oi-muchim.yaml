title: سلطة الخيار الكورية الحارة
aliases: [أوي موتشيم, Oi Muchim]
about: من صحون البانتشان الصغيرة التي تحيط بالأرز، وتؤكل فور خلطها.
course: salad
serves: 4
minutes: {prep: 10, wait: 10}
picture: salad red disc
steps:
- do: نقطع الخيار دوائر ونملّحه 10 دقائق، ثم نصفيه.
  add: [cucumber 450 g, salt 0.75 tsp]
  wait: 10
- do: نخلط الفلفل الكوري والثوم والخل والسكر وزيت السمسم.
  add: [gochugaru 1 tbsp, garlic 1 (مهروس), rice-vinegar 1 tbsp, sugar 1 tsp, sesame-oil 2 tsp or vegetable-oil]
- do: نقلّب فيها الخيار والبصل وننثر السمسم.
  add: [onion 0.25 (شرائح), sesame 1 tsp optional]
  skill: [dress]
