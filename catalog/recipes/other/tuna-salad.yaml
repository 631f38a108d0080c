title: سلطة تونة
aliases: [سلطة التونة بالذرة, سلطة طون, Tuna Salad]
about: عشاء خفيف بلا طبخ من التونة المعلبة والذرة والخضار.
course: salad
labels: [classic]
serves: 3
minutes: {prep: 12}
picture: salad cream
steps:
- do: نصفّي التونة والذرة، ونفتت التونة قطعًا كبيرة في وعاء.
  add: [canned-tuna 2 or cooked-chickpea 250 g, corn 120 g (معلبة)]
- do: نضيف الخيار والطماطم والفلفل والبصل والخس.
  add: [cucumber 2 (مكعبات), tomato 1 (مكعبات), bell-pepper 1 (مكعبات), red-onion 0.5 (مفروم ناعمًا), lettuce 0.25 (مقطع)]
  skill: [chop]
- do: نتبّلها بعصير الليمون وزيت الزيتون والكمون والملح، ونقلّبها برفق ونقدمها باردة.
  add: [lemon-juice 2 tbsp, olive-oil 2 tbsp, cumin 0.5 tsp, salt 0.25 tsp]
  skill: [dress]
