title: دبابيس دجاج بالباربكيو
aliases: [دجاج باربكيو, دبابيس فراخ في الفرن, دبابيس دجاج بالفرن, دجاج بالعسل والباربكيو, Barbecue Chicken Drumsticks]
about: سيقان دجاج تُشوى ثم تُطلى بصلصة حلوة مدخنة تلتصق بها.
course: main
labels: [kids]
serves: 4
minutes: {prep: 10, cook: 47}
equipment: [فرن, صينية]
picture: grill brown
steps:
- do: نجفف الدجاج ونشق كل قطعة شقين، ونفركه بالزيت والبابريكا المدخنة والثوم البودرة والملح.
  add: [chicken-drumstick 8, vegetable-oil 1 tbsp, smoked-paprika 2 tsp, garlic-powder 1 tsp, salt 0.75 tsp]
- do: نشويه في فرن مسخّن على 200 درجة 32 دقيقة.
  timer: 32
  skill: [roast]
  cue: يشتد الجلد ويصفرّ.
- do: نمزج صلصة الباربكيو بالعسل والخل، ونطلي بها القطع من كل جانب.
  add: [barbecue-sauce 120 ml or ketchup, honey 1 tbsp, apple-vinegar 1 tbsp]
- do: نعيده إلى الفرن 15 دقيقة، ونطليه ثانية مما في الصينية في منتصفها.
  timer: 15
  skill: [roast]
  cue: تلمع الصلصة ويبلغ اللحم 74 درجة عند العظم.
