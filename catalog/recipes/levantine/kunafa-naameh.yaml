title: كنافة ناعمة
aliases: [كنافة فركة, كنافة لبنانية بالجبن, Knafeh Naameh]
about: كنافة تُحمَّص عجينتها وتُطحن فركة ناعمة، وتؤكل في بيروت فطورًا داخل كعكة.
course: sweet
serves: 8
minutes: {prep: 35, cook: 40, wait: 240}
equipment: [فرن, صينية قطرها 30 سم, محضّرة طعام]
picture: tray-sweet orange square
steps:
- do: نقطّع الجبن شرائح رقيقة وننقعه في ماء بارد في الثلاجة 4 ساعات، ونبدّل الماء كل ساعة. نذوقه ونطيل النقع إن بقي مالحًا، ثم نجففه ونفتته.
  add: [akkawi 650 g, water]
  wait: 240
  skill: [soak]
- do: نفرك الكنافة بالسمن، ونقلّبها في مقلاة على نار هادئة 12 دقيقة.
  add: [kunafa 400 g, ghee 120 g]
  timer: 12
  skill: [toast]
  cue: تجف دون أن تتحمر.
- do: نطحنها ناعمًا وننخلها، ونرطّبها بالحليب.
  add: [milk 4 tbsp]
  skill: [blend]
- do: ندهن صينية بالسمن ونكبس فيها الفركة، ونوزّع الجبن ونخبزها في أسفل فرن مسخَّن إلى 200 درجة 25 دقيقة.
  add: [ghee 50 g]
  timer: 25
  skill: [bake]
  cue: تحمرّ الحافة ويذوب الجبن.
- do: نقلبها ونسقيها بالقطر الدافئ وننثر الفستق.
  add: [sugar-syrup 1.5 cup, pistachio 30 g optional]
  skill: [flip-pot]
