title: إسكندر كباب
aliases: [اسكندر كباب, كباب بورصة, Iskender Kebab]
about: شرائح دونر على خبز بالصلصة والزبدة، تحمل اسم صاحبها إسكندر أفندي من بورصة.
course: main
serves: 4
minutes: {prep: 25, cook: 25, wait: 240}
picture: fatteh red
steps:
- do: نتبّل اللحم بعصارة البصل والزيت والزعتر والملح، ونلفه أسطوانة محكمة نجمّدها 4 ساعات.
  add: [beef-steak 600 g, onion 1 (مبشور), olive-oil 2 tbsp, dried-thyme 1 tsp, salt 1.25 tsp]
  wait: 240
- do: نقلّب معجون الطماطم في الزبدة، ونضيف الماء والملح ونغليه 8 دقائق.
  add: [tomato-paste 3 tbsp, butter 20 g or olive-oil, water 1.5 cup, salt 0.25 tsp]
  timer: 8
  cue: تثخن الصلصة قليلًا.
- do: نقطّع اللحم رقائق، ونحمّره على دفعات في مقلاة شديدة الحرارة 3 دقائق.
  timer: 3
  skill: [sear]
  cue: تتحمر أطرافه وينضج.
- do: نحمّص مكعبات الخبز في المقلاة 3 دقائق، ونفرشها في الصحون تحت اللحم والصلصة.
  add: [turkish-bread 1]
  timer: 3
  cue: تتلون أطرافها.
- do: نسخّن الزبدة دقيقتين ونصبها فوقه، ونضع الزبادي بجانبه.
  add: [butter 60 g, yogurt 300 g]
  timer: 2
  cue: ترغي وتصير بلون البندق.
