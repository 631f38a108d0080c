title: تتبيلة الفلفل والليمون
aliases: [تتبيلة الحمص والفول, دقة الليمون, Tatbileh]
about: تُسكب على الحمص والفول في مطاعم القدس وعمّان.
course: sauce
serves: 6
minutes: {prep: 8}
equipment: [هاون]
picture: sauce green
steps:
- do: نفرم الفلفل الحار والفلفل الرومي ناعمًا.
  add: [green-chili 3, green-bell-pepper 0.5]
  skill: [chop]
- do: ندقهما مع الثوم والملح دقًا خشنًا.
  add: [garlic 4, salt 0.75 tsp]
  skill: [pound]
- do: نضيف عصير الليمون وزيت الزيتون.
  add: [lemon-juice 120 ml, olive-oil 2 tbsp]
