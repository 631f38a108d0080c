title: الشلاضة المغربية
aliases: [سلطة مغربية, شلاضة مطيشة وبصلة, Moroccan Tomato Salad]
about: طماطم مقشرة وبصل في مكعبات دقيقة بالكمون، ترافق القطبان والطاجين.
course: salad
labels: [classic]
serves: 4
minutes: {prep: 15}
picture: salad red
steps:
- do: نقشّر الطماطم وننزع بذورها، ونقطعها مع البصل والخيار والفلفل الرومي مكعبات صغيرة.
  add: [tomato 4, red-onion 1, cucumber 1, green-bell-pepper 0.5]
  skill: [chop]
- do: نتبّلها قبل التقديم بالبقدونس وزيت الزيتون والخل والكمون والملح.
  add: [parsley 0.25 (مفروم), olive-oil 3 tbsp, vinegar 1 tbsp, cumin 0.5 tsp, salt 0.5 tsp]
  skill: [dress]
