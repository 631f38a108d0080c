title: كفتة فراخ
aliases: [كفتة دجاج, كباب دجاج مفروم, كفتة الدجاج بالفرن, Chicken Kofta]
about: أصابع دجاج مفروم بالفلفل والبقدونس، تُشوى في الفرن.
course: main
labels: [kids]
serves: 4
minutes: {prep: 20, cook: 20, wait: 30}
equipment: [فرن, صينية]
picture: meatballs golden finger
steps:
- do: نفرم البصل والفلفل الرومي ناعمًا، ونعصرهما جيدًا من مائهما.
  add: [onion 1, red-bell-pepper 0.5]
  skill: [chop]
- do: نعجنهما مع الدجاج والبقسماط والبقدونس والثوم والبابريكا والبهارات والملح، ونبرّد الخليط في الثلاجة 30 دقيقة.
  add: [minced-chicken 600 g (من الأفخاذ والصدور), breadcrumb 40 g or gluten-free-breadcrumb, parsley 0.5 (مفروم), garlic 2 (مهروس), paprika 1.5 tsp, mixed-spice 1 tsp, salt 1 tsp]
  wait: 30
- do: نشكّله أصابع بيدين مبللتين، ونصفّها في الصينية وندهنها بالزيت من كل جانب.
  add: [vegetable-oil 2 tbsp]
  skill: [shape-balls]
- do: نشويها في فرن مسخّن على 220 درجة 20 دقيقة، ونديرها مرة.
  timer: 20
  skill: [roast]
  cue: تتحمر ويبلغ قلبها 74 درجة.
