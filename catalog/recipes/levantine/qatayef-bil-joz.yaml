title: قطايف بالجوز
aliases: [قطايف, قطائف بالجوز, Walnut Qatayef]
about: حلوى رمضان الأولى في الشام، قرص يُخبز من وجه واحد ثم يُحشى ويُقلى.
course: sweet
labels: [classic, ramadan]
serves: 8
minutes: {prep: 40, cook: 45, wait: 45}
equipment: [خلاط]
picture: fried-sweet golden crescent
steps:
- do: نخلط الدقيق والسميد والسكر والخميرة والبيكنج باودر بالماء الدافئ في الخلاط، ونتركه 45 دقيقة.
  group: للعجين
  add: [flour 250 g, fine-semolina 90 g, sugar 1 tbsp, yeast 1 tsp, baking-powder 1 tsp, water 580 ml]
  wait: 45
  skill: [blend, proof]
- do: نغلي السكر والماء وعصير الليمون 8 دقائق ونتركه يبرد.
  group: للقطر
  add: [sugar 2 cup, water 1 cup, lemon-juice 1 tsp]
  timer: 8
  skill: [syrup]
  cue: يثخن قليلًا.
- do: نسكب أقراصًا في مقلاة ساخنة ونخبزها دقيقتين دون قلب، ثم نغطيها بفوطة.
  timer: 2
  skill: [griddle]
  cue: يمتلئ الوجه بالثقوب ويجف.
- do: نخلط الجوز بالسكر والقرفة، ونحشو الأقراص ونطبقها ونضغط حوافها.
  group: للحشوة
  add: [walnut 200 g or desiccated-coconut (مجروش), sugar 2 tbsp, cinnamon 2 tsp]
  skill: [seal-pastry]
- do: نقليها على دفعات في زيت حرارته 175 درجة 4 دقائق، ونغمسها في القطر.
  add: [vegetable-oil]
  timer: 4
  skill: [deep-fry]
  cue: تصير ذهبية مقرمشة.
