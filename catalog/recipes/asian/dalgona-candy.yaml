title: حلوى دالغونا
aliases: [حلوى لعبة الحبار, دالجونا, Dalgona Candy]
about: قرص سكر منفوش يُطبع عليه شكل يحاول الأطفال فصله دون كسره.
course: sweet
serves: 4
minutes: {prep: 5, cook: 12, wait: 5}
picture: biscuits golden disc
steps:
- do: نذيب ربع السكر في قدر صغير على نار هادئة مع التحريك 3 دقائق.
  add: [sugar 80 g]
  timer: 3
  skill: [caramel]
  cue: يصير سائلًا كهرمانيًا.
- do: نرفعه عن النار ونحرّك فيه رشة من البيكربونات حتى ينتفخ.
  add: [baking-soda 0.25 tsp]
- do: نسكبه على ورق زبدة دون لمسه، وننتظر لحظات ثم نكبسه بقاع قدر مدهون بالزيت ونطبع عليه شكلًا.
  add: [baking-paper 1, vegetable-oil 0.5 tsp]
- do: نتركه يتصلب 5 دقائق ونكرر مع الباقي.
  wait: 5
