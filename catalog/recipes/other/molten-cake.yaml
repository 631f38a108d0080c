title: مولتن كيك
aliases: [لافا كيك, فوندان الشوكولاتة, Molten Lava Cake]
about: تُخرج من الفرن قبل أن يجمد قلبها فيسيل عند أول ملعقة.
course: sweet
serves: 4
minutes: {prep: 15, cook: 16}
equipment: [فرن, قوالب فردية]
picture: cake dark dome
steps:
- do: نذيب الشوكولاتة والزبدة فوق ماء ساخن 4 دقائق.
  add: [dark-chocolate 150 g, butter 100 g or vegan-butter]
  timer: 4
  skill: [melt]
  cue: يصير الخليط أملس.
- do: نخفق البيض والسكر، ونضيف الشوكولاتة ثم الدقيق.
  add: [egg 3 (مبستر إن وُجد), sugar 70 g, flour 45 g or rice-flour]
- do: ندهن القوالب بالزيت ونرشها بالكاكاو، ونملؤها ونخبزها في فرن مسخّن على 210 درجات 11 دقيقة.
  add: [vegetable-oil 2 tsp, cocoa 1 tbsp]
  timer: 11
  skill: [bake]
  cue: تتماسك الحواف ويهتز الوسط، وللحامل والطفل نخبزها حتى يثبت.
- do: نمرر سكينًا حولها ونقلبها ونقدّمها فورًا.
