title: ماتشيدونيا الفواكه
aliases: [سلطة فواكه إيطالية, Macedonia di Frutta]
about: ختام الغداء الصيفي في إيطاليا، تصنع الفاكهة فيه شرابها مع الليمون والسكر.
course: sweet
serves: 6
minutes: {prep: 20, wait: 60}
picture: fruit orange
steps:
- do: نذيب السكر في عصير البرتقال وعصير الليمون.
  add: [sugar 3 tbsp, orange-juice 150 ml, lemon-juice 2 tbsp]
- do: نقطع فيه التفاح والخوخ والشمام والفراولة مكعبات صغيرة، ونبرّدها ساعة.
  add: [apple 1, peach 2, melon 300 g, strawberry 250 g]
  wait: 60
  skill: [chop]
- do: نضيف الموز والنعناع عند التقديم.
  add: [banana 1 (دوائر), mint 1 tbsp]
