title: ملاح التقلية
aliases: [تقلية سودانية, ملاح تقلية, Mullah Tagalia]
about: ملاح أحمر من البصل المحمّر واللحم تربطه الويكة، وهي البامية المجففة المطحونة.
course: main
serves: 5
minutes: {prep: 15, cook: 60}
picture: stew red
steps:
- do: نحمّر البصل في الزيت 15 دقيقة ثم نهرسه.
  add: [onion 3 (شرائح), vegetable-oil 5 tbsp]
  timer: 15
  skill: [brown]
  cue: يصير بنيًا ذهبيًا.
- do: نضيف اللحم ونقلّبه 8 دقائق.
  add: [minced-beef 350 g]
  timer: 8
  cue: لا أثر للون الوردي.
- do: نضيف الطماطم ومعجون الطماطم والماء والكزبرة والملح، ونطبخه نصف مغطى على نار هادئة 30 دقيقة.
  add: [tomato 3 (معصورة), tomato-paste 3 tbsp, water 3 cup, coriander 2 tsp, salt 1.5 tsp]
  timer: 30
  skill: [simmer]
  cue: يطفو الزيت.
- do: نرش الويكة مع الخفق كي لا تتكتل، ونضيف الثوم ونطبخه 5 دقائق.
  add: [dried-okra 2 tbsp, garlic 4]
  timer: 5
  cue: يثخن ويصير لزجًا.
