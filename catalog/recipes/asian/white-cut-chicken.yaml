title: دجاج كانتوني بزيت الزنجبيل
aliases: [الدجاج الأبيض الصيني, White Cut Chicken]
about: يُسلق دون غليان ثم يُغمر في الثلج فيبقى لحمه طريًا وجلده مشدودًا.
course: main
serves: 4
minutes: {prep: 15, cook: 50, wait: 10}
picture: roast cream
steps:
- do: نغمر الدجاج في ماء يغلي فيه الزنجبيل والملح، ثم نهدئ النار حتى يكاد يسكن ونطهوه مغطى 45 دقيقة.
  add: [chicken 1.3 kg, ginger 30 g (شرائح), salt 1.5 tsp]
  timer: 45
  skill: [poach]
  cue: يبلغ أسمك الفخذ 74 درجة.
- do: ننقله إلى ماء وثلج 10 دقائق.
  add: [ice]
  wait: 10
- do: نسخّن الزيت دقيقتين ونصبه على الزنجبيل والبصل الأخضر والملح.
  group: للصلصة
  add: [vegetable-oil 5 tbsp, ginger 40 g (مبشور), green-onion 4 (مفروم), salt 0.75 tsp]
  timer: 2
  skill: [tasha]
  cue: يذبل البصل ويفوح.
- do: نقطع الدجاج ونقدمه مع الصلصة.
