title: كاهي وقيمر
aliases: [كاهي, كاهي وگيمر, Kahi]
about: رقائق مورّقة تُسقى بالشيرة وتُؤكل مع قيمر الجاموس صباح العيد في بغداد.
course: breakfast
serves: 6
minutes: {prep: 50, cook: 30, wait: 80}
equipment: [فرن]
picture: layered-pastry golden square
steps:
- do: نعجن الدقيق والملح والخل والماء حتى تصير العجينة ملساء مطاطة.
  add: [flour 400 g, salt 0.75 tsp, vinegar 1 tsp, water 240 ml]
  skill: [knead]
- do: نقسمها كرة لكل شخص وندهنها بالزيت، ونغطيها 60 دقيقة.
  add: [vegetable-oil 3 tbsp]
  wait: 60
- do: نغلي السكر والماء وعصير الليمون 8 دقائق.
  add: [sugar 200 g, water 150 ml, lemon-juice 1 tsp]
  timer: 8
  cue: يصير قطرًا خفيفًا.
- do: نمط كل كرة حتى تشف، ونطويها مربعًا من طبقات وندهن كل طية بالسمن.
  add: [ghee 150 g (مذاب)]
  skill: [stretch-dough, laminate]
- do: نبرّد المربعات 20 دقيقة ثم نبسطها قليلًا في صينية.
  wait: 20
- do: نخبزها في فرن مسخّن على 230 درجة 18 دقيقة.
  timer: 18
  cue: تنتفخ وتصير ذهبية هشة.
- do: نسقيها بالقطر ونقدّمها ساخنة مع القيمر.
  add: [clotted-cream 200 g]
