title: سلطة الفلفلة المشوية المغربية
aliases: [فلفلة مشوية بالحامض المصير, Moroccan Roasted Pepper Salad]
about: شرائح فلفل مشوي لا تُطبخ ثانية، تُتبَّل بالكمون والليمون المخلل.
course: salad
serves: 4
minutes: {prep: 15, cook: 20, wait: 15}
equipment: [فرن]
picture: salad green
steps:
- do: نشوي الفلفل الرومي تحت شواية الفرن 20 دقيقة مع التقليب.
  add: [green-bell-pepper 4, red-bell-pepper 2]
  timer: 20
  skill: [broil]
  cue: تنتفخ قشرته وتسودّ.
- do: نغطيه 15 دقيقة، ثم نقشّره ونقطعه شرائح.
  wait: 15
- do: نتبّله بالثوم والليمون المخلل وزيت الزيتون والخل والكمون والملح.
  add: [garlic 1 (مهروس), preserved-lemon 0.25 (مفروم), olive-oil 3 tbsp, vinegar 2 tsp, cumin 0.5 tsp, salt 0.25 tsp]
  skill: [dress]
