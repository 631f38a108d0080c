title: مامونية
aliases: [مأمونية حلبية, Mamounieh]
about: فطور حلب الحلو، سميد محمص بالسمن يؤكل مع الجبن المشلل.
course: breakfast
serves: 4
minutes: {prep: 5, cook: 20, wait: 5}
picture: porridge golden
steps:
- do: نغلي الماء والسكر 5 دقائق.
  add: [water 4 cup, sugar 250 g]
  timer: 5
  skill: [syrup]
  cue: يذوب السكر.
- do: نحمّص السميد في السمن على نار متوسطة 8 دقائق.
  add: [semolina 170 g, ghee 80 g or vegan-butter]
  timer: 8
  skill: [toast]
  cue: يصير ذهبيًا.
- do: نصبّ الماء المحلّى بحذر مع التحريك، ونطهو 5 دقائق.
  timer: 5
  skill: [simmer]
  cue: تثخن وتبقى سائلة قليلًا.
- do: نغطيها 5 دقائق، ونقدّمها بالقرفة والفستق والجبن المجدول.
  add: [cinnamon 1 tsp, pistachio 20 g optional, braided-cheese 120 g optional]
  wait: 5
