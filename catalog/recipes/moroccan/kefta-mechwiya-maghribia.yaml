title: الكفتة المغربية المشوية
aliases: [قطبان الكفتة, Moroccan Grilled Kefta]
about: يميزها النعناع وقليل من القرفة، وتُشوى عند الجزار في الأسواق الأسبوعية.
course: main
labels: [classic]
serves: 4
minutes: {prep: 20, cook: 10, wait: 60}
equipment: [شواية, أسياخ]
picture: skewers brown finger
steps:
- do: نعجن اللحم بالبصل والكزبرة الخضراء والنعناع والبهارات والملح، ونبرّده ساعة.
  add: [minced-beef 700 g (بدهنه), onion 1 (مبشور ومعصور), cilantro 0.5 (مفرومة), mint 0.25 (مفروم), paprika 2 tsp, cumin 2 tsp, cinnamon 0.25 tsp, salt 1.25 tsp]
  wait: 60
- do: نشكّله بيد مبللة أصابع قصيرة حول الأسياخ.
  skill: [skewer]
- do: نشوي الكفتة مع الطماطم على جمر متوسط 5 دقائق لكل وجه.
  add: [tomato 4 (أنصاف)]
  timer: 5
  skill: [grill]
  cue: لا أثر للون الوردي داخلها.
