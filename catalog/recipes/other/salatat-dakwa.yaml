title: سلطة دكوة
aliases: [طماطم بالدكوة, سلطة الدكوة, Salatat Dakwa]
about: الدكوة معجون الفول السوداني المحمص، وبها تُتبّل سلطة الطماطم في السودان.
course: salad
serves: 4
minutes: {prep: 10}
picture: salad orange
steps:
- do: نفرم الطماطم والبصل والفلفل الحار.
  add: [tomato 5, red-onion 1, green-chili 1]
  skill: [chop]
- do: نذيب زبدة الفول السوداني في عصير الليمون والماء مع الملح.
  add: [peanut-butter 4 tbsp (غير محلاة), lime-juice 3 tbsp, water 3 tbsp, salt 0.75 tsp]
- do: نقلّب فيها الخضار ونصب زيت السمسم.
  add: [sesame-oil 1 tbsp (غير محمص) or vegetable-oil]
  skill: [dress]
