title: معكرون باليانسون
aliases: [معكرون حلو, معكرون لبناني, Maakaroun]
about: أصابع سميد منقوشة على ظهر المصفاة، من حلويات عيد البربارة في لبنان.
course: sweet
serves: 8
minutes: {prep: 40, cook: 20, wait: 40}
picture: fried-sweet brown finger
steps:
- do: نفرك السميد والدقيق واليانسون والبيكنج باودر بالزيت.
  add: [fine-semolina 250 g, flour 130 g, anise 1 tbsp (مطحون), baking-powder 1 tsp, vegetable-oil 100 ml]
  skill: [rub-in]
- do: نجمعها بالماء الدافئ ونريحها 40 دقيقة.
  add: [water 150 ml]
  wait: 40
- do: نضغط قطعًا صغيرة على ظهر مصفاة وندحرجها فتلتف منقوشة مجوفة.
  skill: [shape-dough]
- do: نقليها على دفعات في زيت حرارته 170 درجة 5 دقائق، ثم نغمسها في القطر.
  add: [vegetable-oil, sugar-syrup 1.5 cup]
  timer: 5
  skill: [deep-fry]
  cue: تصير بنية ذهبية.
