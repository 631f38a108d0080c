title: شطة خضراء بالدكوة
aliases: [شطة سودانية, شطة بالدكوة, Sudanese Shatta]
about: صحن صغير لا يفارق الشية والسمك المقلي في السودان.
course: sauce
serves: 6
minutes: {prep: 10}
picture: sauce green
steps:
- do: ندق الفلفل والثوم مع الملح.
  add: [green-chili 8, garlic 2, salt 0.5 tsp]
  skill: [pound]
- do: نذيب زبدة الفول السوداني في عصير الليمون والماء.
  add: [peanut-butter 2 tbsp (غير محلاة), lime-juice 5 tbsp, water 2 tbsp]
- do: نخلطهما مع البصل والكمون.
  add: [onion 0.5 (مفروم ناعمًا), cumin 0.5 tsp]
