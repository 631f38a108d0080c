title: عصيد يمني بالمرق
aliases: [عصيد, عصيدة يمنية, Yemeni Aseed]
about: قبة من الدقيق تُعصد بالمحواش وتُؤكل بالأصابع مغموسة في المرق، وتشتهر بها تعز وإب.
course: main
labels: [classic]
serves: 6
minutes: {prep: 25, cook: 130}
equipment: [محواش خشبي]
picture: porridge cream dome
steps:
- do: نحمّر اللحم والبصل في الزيت 10 دقائق.
  group: للمرق
  add: [bone-in-lamb 900 g, onion 2 (مفروم), vegetable-oil 2 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر البصل.
- do: نضيف الثوم والحوائج ومعجون الطماطم والملح والماء، ونطهو مغطى على نار هادئة 90 دقيقة.
  add: [garlic 4, hawaij 1 tbsp, tomato-paste 1 tbsp, salt 2 tsp, water 1.5 l]
  timer: 90
  skill: [simmer]
  cue: ينفصل اللحم عن العظم.
- do: نغلي الماء والملح ونرفع ربعه جانبًا. نضيف الدقيق بنوعيه ونضربه بالمحواش على نار متوسطة 10 دقائق.
  group: للعصيد
  add: [water 1.4 l, salt 1.5 tsp, whole-wheat-flour 300 g, sorghum-flour 200 g]
  timer: 10
  skill: [beat-porridge]
  cue: تختفي الكتل.
- do: نعيد الماء المرفوع على دفعات، ونطهو على نار هادئة 20 دقيقة مع العصد بين حين وآخر.
  timer: 20
  skill: [beat-porridge]
  cue: يلمع العصيد وتزول رائحة الدقيق النيء.
- do: نكوّمه قبة في طبق مدهون بالسمن، ونحفر وسطه ونصب المرق فيه وحوله، ونقدم اللحم بجانبه.
  add: [ghee 1 tbsp or vegetable-oil]
