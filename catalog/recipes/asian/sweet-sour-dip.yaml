title: صوص سويت أند ساور
aliases: [الصلصة الحلوة الحامضة الصينية, صوص حامض حلو, Sweet and Sour Sauce]
about: غموس المقليات في المطاعم الصينية، يتوازن فيه الخل والسكر.
course: sauce
serves: 8
minutes: {prep: 5, cook: 5}
picture: sauce red
steps:
- do: نغلي عصير الأناناس والخل والسكر والكاتشب والملح 3 دقائق.
  add: [pineapple-juice 200 ml, rice-vinegar 70 ml, sugar 70 g, ketchup 3 tbsp, salt 0.25 tsp]
  timer: 3
  cue: يذوب السكر.
- do: نضيف النشا المذاب في الماء ونحرّك دقيقة.
  add: [cornstarch 1 tbsp, water 2 tbsp]
  timer: 1
  skill: [thicken]
  cue: تصير لامعة كثيفة.
- do: نقدمها فاترة ونحفظ الباقي في الثلاجة.
