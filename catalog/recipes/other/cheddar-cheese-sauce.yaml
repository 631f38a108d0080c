title: صوص الجبن
aliases: [صوص الشيدر, صوص جبنة, صلصة الجبن, تشيز صوص, صوص الناتشوز, Cheese Sauce]
about: صوص شيدر ناعم يُسكب دافئًا على البطاطس والبرغر والناتشوز.
course: sauce
serves: 6
minutes: {prep: 5, cook: 8}
picture: sauce yellow
steps:
- do: نذيب الزبدة على نار متوسطة، ونقلّب فيها الدقيق دقيقة.
  add: [butter 25 g, flour 2 tbsp or cornstarch 1 tbsp]
  timer: 1
  skill: [roux]
  cue: يرغو الخليط ولا يتلون.
- do: نصب الحليب بالتدريج ونحن نخفق، ونطهو 5 دقائق مع البابريكا وبودرة الثوم.
  add: [milk 300 ml, paprika 0.5 tsp, garlic-powder 0.25 tsp]
  timer: 5
  skill: [thicken]
  cue: يغلّف ظهر الملعقة.
- do: نرفع القدر عن النار، ونضيف الشيدر حفنة بعد حفنة ونحرّك حتى يذوب، ثم نضبط الملح.
  add: [cheddar 170 g (مبشور), salt]
- do: نقدمه دافئًا. يبقى في الثلاجة 3 أيام، ويُسخَّن على نار هادئة دون غليان كي لا ينفصل.
