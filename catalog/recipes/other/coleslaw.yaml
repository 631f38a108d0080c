title: كول سلو
aliases: [كولسلو, سلطة الملفوف بالمايونيز, Coleslaw]
about: اسمها من الهولندية ومعناه سلطة الملفوف، وتطيب بعد ساعات في الثلاجة.
course: salad
labels: [classic]
serves: 6
minutes: {prep: 15, wait: 120}
picture: salad white
steps:
- do: نفرم الملفوف رفيعًا ونبشر الجزر.
  add: [cabbage 500 g, carrot 2]
  skill: [chop, grate]
- do: نخفق المايونيز والزبادي والخل والسكر والملح.
  add: [mayonnaise 130 g or vegan-mayonnaise, yogurt 60 g optional, apple-vinegar 1.5 tbsp, sugar 1.5 tbsp, salt 0.5 tsp]
- do: نخلطها بالخضار ونبرّدها ساعتين.
  wait: 120
