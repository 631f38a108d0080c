title: مية السلطة
aliases: [ماء السلطة الحار, Egyptian Salad Water]
about: ماء حامض حريف تقدّمه محلات الكبدة والمشويات في أكواب صغيرة قبل الطعام.
course: drink
serves: 6
minutes: {prep: 10, wait: 60}
equipment: [خلاط]
picture: cold-drink red
steps:
- do: نطحن الطماطم والخيار والثوم والفلفل الحار والشبت مع الماء.
  add: [tomato 2, cucumber 1, garlic 2, green-chili 1, dill 2 tbsp, water 2 cup]
  skill: [blend]
- do: نصفيها ونضيف الخل وعصير الليمون والكمون والملح.
  add: [vinegar 2 tbsp, lemon-juice 3 tbsp, cumin 1 tsp, salt 1 tsp]
- do: نبرّدها ساعة ونقلّبها قبل الصب.
  wait: 60
