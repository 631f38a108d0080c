title: عمبة عراقية
aliases: [عنبة, صلصة العمبة, Iraqi Amba]
about: صلصة مانجو حامضة بالحلبة جاءت إلى البصرة مع تجارة الهند، وتُؤكل مع الفلافل والصمون.
course: sauce
serves: 12
minutes: {prep: 15, cook: 25, wait: 720}
picture: sauce yellow
steps:
- do: نقشّر المانجو ونقطعه رقيقًا ونخلطه بالملح، ونتركه في الثلاجة 12 ساعة.
  add: [green-mango 500 g, salt 3 tsp]
  wait: 720
- do: نقلّب الثوم والحلبة وبذور الخردل والكركم والشطة في الزيت دقيقة.
  add: [garlic 3 (مهروس), fenugreek 1 tbsp, mustard-seed 2 tsp (مدقوقة), turmeric 2 tsp, chili-powder 1 tsp, vegetable-oil 2 tbsp]
  timer: 1
  cue: تفوح الرائحة دون أن تسمرّ.
- do: نضيف المانجو بمائه والخل والماء والسكر، ونطبخه على نار هادئة 22 دقيقة.
  add: [vinegar 0.5 cup, water 1.5 cup, sugar 1 tbsp]
  timer: 22
  skill: [simmer]
  cue: يلين المانجو وتثخن الصلصة.
- do: نهرس نصفها، ونحفظها بعد أن تبرد في مرطبان في الثلاجة حتى أسبوعين.
