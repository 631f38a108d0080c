title: شاربات جزائرية
aliases: [شاربات بوفاريك, شاربات الليمون, Algerian Cherbet]
about: شراب ليمون بماء الزهر وقليل من الحليب، يُباع في أكياس قبل أذان المغرب.
course: drink
serves: 6
minutes: {prep: 10, wait: 60}
picture: cold-drink yellow
steps:
- do: نفرك السكر ببشر الليمون ونذيبه في الماء.
  add: [sugar 180 g, lemon-zest 2 tsp, water 1.25 l]
- do: نضيف عصير الليمون وماء الزهر والفانيليا ونصفيه.
  add: [lemon-juice 200 ml, orange-blossom-water 1 tbsp, vanilla 0.5 tsp]
- do: نبرّده ساعة، ونخفق فيه الحليب عند التقديم.
  add: [milk 80 ml optional]
  wait: 60
