title: بسلة بالجزر واللحمة
aliases: [بسلة بالصلصة, طبيخ بسلة, Egyptian Pea Stew]
about: طبيخ الشتاء اليومي في البيوت المصرية، يُغرف بجانب الأرز بالشعرية.
course: main
labels: [classic]
serves: 4
minutes: {prep: 15, cook: 100}
picture: stew red
steps:
- do: نحمّر اللحم والبصل في الزيت 10 دقائق.
  add: [stewing-beef 500 g, onion 1 (مفروم), vegetable-oil 2 tbsp]
  timer: 10
  skill: [brown]
  cue: يصفرّ البصل ويتحمر اللحم.
- do: نضيف الماء الساخن وورق الغار، ونغطيه على نار هادئة 55 دقيقة.
  add: [water 3 cup, bay-leaf 1]
  timer: 55
  skill: [stew]
  cue: تدخل الشوكة في اللحم.
- do: نضيف الطماطم والجزر والملح والفلفل الأسود، ونطبخها 15 دقيقة.
  add: [passata 2 cup, carrot 2 (مكعبات), salt 1.5 tsp, black-pepper 0.5 tsp]
  timer: 15
  cue: يغمق لون الصلصة.
- do: نضيف البازلاء ونتركها 18 دقيقة.
  add: [green-pea 500 g]
  timer: 18
  cue: تلين ويظهر الزيت على الوجه.
