title: شلولو
aliases: [شلولو صعيدي, ملوخية باردة, Shalawlaw]
about: ملوخية مجففة تُخفق بالماء البارد بلا نار، يأكلها أهل الصعيد في الحر وفي صيام العذراء.
course: side
serves: 4
minutes: {prep: 10, wait: 10}
picture: dip green
steps:
- do: نفرك الملوخية المجففة بين الكفين وننخلها من العيدان.
  add: [dried-molokhia 40 g]
- do: ندق الثوم والفلفل الحار مع الملح والكمون.
  add: [garlic 5, green-chili 1, salt 1 tsp, cumin 0.5 tsp]
  skill: [pound]
- do: نخلط المدقوق بالماء البارد وعصير الليمون، وننثر الملوخية بالتدريج ونحن نخفق.
  add: [water 2.5 cup, lemon-juice 4 tbsp]
  skill: [whisk]
- do: نتركها 10 دقائق حتى تثخن، ونقدّمها مع البصل الأخضر.
  add: [green-onion 4 optional]
  wait: 10
