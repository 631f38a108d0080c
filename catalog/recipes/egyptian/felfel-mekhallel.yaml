title: مخلل الفلفل
aliases: [فلفل مخلل, مخلل فلفل حار, كبيس الفليفلة, مخلل هالبينو, Pickled Chili Peppers]
about: حلقات فلفل حار حامضة تجهز في يوم، للفول والساندويتشات.
course: side
serves: 12
minutes: {prep: 10, cook: 5, wait: 1440}
equipment: [برطمان معقم, قفازات]
picture: pickles green ring
steps:
- do: نلبس القفازات ونقطع الفلفل الحار حلقات.
  add: [green-chili 300 g or jalapeno]
  skill: [chop]
- do: نسخّن الخل والماء والملح والسكر والثوم حتى الغليان، ثم ننزل الحلقات دقيقة ونطفئ النار.
  add: [vinegar 250 ml, water 200 ml, salt 1 tbsp, sugar 1 tbsp, garlic 3 (شرائح)]
  timer: 1
  skill: [quick-pickle]
  cue: يبدأ لونها الزاهي يبهت.
- do: ننقلها بسائلها إلى البرطمان حين تفتر، ونضعها في الثلاجة 24 ساعة.
  wait: 1440
- do: نأخذ منها بشوكة نظيفة، وتبقى مغمورة في الثلاجة حتى شهر.
