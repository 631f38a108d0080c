title: بودينغ الشوكولاتة
aliases: [بودينج شوكولاتة, بودنج الشوكولاتة, دانيت, دانيت منزلي, مهلبية الشوكولاتة, Chocolate Pudding]
about: كاسات ناعمة تشبه التي تُشترى للصغار، يعقدها النشا على النار.
course: sweet
labels: [kids]
serves: 5
minutes: {prep: 8, cook: 8, wait: 180}
picture: pudding dark
steps:
- do: نخلط الكاكاو والنشا والسكر والملح في قدر، ونصبّ الحليب البارد بالتدريج ونحن نخفق.
  add: [cocoa 25 g, cornstarch 35 g, sugar 80 g, salt pinch, milk 650 ml or coconut-milk or soy-milk]
  skill: [whisk]
- do: نطبخه على نار متوسطة 8 دقائق مع التحريك الدائم.
  timer: 8
  skill: [thicken]
  cue: يثخن وتخرج منه فقاعات بطيئة.
- do: نرفعه عن النار ونحرّك فيه الشوكولاتة والفانيليا.
  add: [dark-chocolate 60 g optional (مفرومة), vanilla 1 tsp]
- do: نوزعه في الكاسات، ونغطيها ونضعها في الثلاجة 3 ساعات.
  wait: 180
  skill: [set]
