title: صلصة البيتزا الإيطالية
aliases: [صوص البيتزا, Pizza Sauce]
about: لا تُطبخ في نابولي، بل تنضج فوق العجين فتحتفظ بطعم الطماطم الطازج.
course: sauce
labels: [classic]
serves: 4
minutes: {prep: 5, wait: 10}
picture: sauce red
steps:
- do: نترك الطماطم في مصفاة 10 دقائق ليخرج ماؤها الزائد.
  add: [canned-tomato 400 g (كاملة مقشرة)]
  wait: 10
  skill: [drain]
- do: نهرسها باليد أو بشوكة ونرمي أطرافها الصلبة.
  skill: [mash]
- do: نخلطها بالملح وزيت الزيتون والريحان والأوريغانو، ونستعملها نيئة.
  add: [salt 0.5 tsp, olive-oil 1 tbsp, basil 5 g, oregano 0.5 tsp]
