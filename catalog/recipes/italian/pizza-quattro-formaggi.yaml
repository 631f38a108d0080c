title: بيتزا الأجبان الأربعة
aliases: [بيتزا فور تشيز, بيتزا مشكل جبن, Four Cheese Pizza]
about: بيتزا بيضاء بلا طماطم، يطغى عليها طعم الجبن الأزرق.
course: main
serves: 2
minutes: {prep: 15, cook: 18}
equipment: [فرن]
picture: pizza cream
steps:
- do: نسخن الفرن على 250 درجة وفيه صينية، ونفرد العجينة أقراصًا قطرها 28 سم وندهنها بزيت الزيتون.
  add: [pizza-dough 500 g (بحرارة الغرفة), olive-oil 1 tbsp]
  skill: [roll-dough]
  cue: يبلغ الفرن حرارته.
- do: ننثر الموزاريلا، ثم قطع الجبن الأزرق والبروفولون، ونختم بالبارميزان والفلفل.
  add: [mozzarella 140 g, blue-cheese 70 g, provolone 70 g, parmesan 30 g, black-pepper pinch]
- do: نخبز كل قرص 9 دقائق.
  timer: 9
  skill: [bake]
  cue: يغلي الجبن ويتبقع بلون ذهبي.
