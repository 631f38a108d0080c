title: عصير فراولة
aliases: [عصير الفراولة الطازج, عصير فريز, Strawberry Juice]
about: قطرات الليمون تحفظ حمرته وتبرز طعمه.
course: drink
labels: [classic, kids]
serves: 4
minutes: {prep: 10}
equipment: [خلاط]
picture: cold-drink red
steps:
- do: نغسل الفراولة ثم ننزع أعناقها.
  add: [strawberry 500 g]
- do: نخلطها مع الماء البارد والسكر وعصير الليمون حتى تنعم.
  add: [water 450 ml, sugar 4 tbsp, lemon-juice 2 tsp]
  skill: [blend]
- do: نصفيه إن شئنا ونقدّمه بالثلج.
  add: [ice]
