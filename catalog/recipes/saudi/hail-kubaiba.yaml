title: كبيبة حائل
aliases: [كبيبا حائل, كبيبة حايل, Hail Kubaiba]
about: ورق عنب يُطوى مربعات على أرز بالكمون واللومي، وهو أشهر أطباق حائل.
course: main
labels: [guests]
serves: 6
minutes: {prep: 80, cook: 95}
picture: rolls green square
steps:
- do: نشوّح البصل في الزيت 6 دقائق.
  group: للحشوة
  add: [onion 2 (مفروم), vegetable-oil 4 tbsp]
  timer: 6
  skill: [saute]
  cue: يذبل.
- do: نضيف الطماطم ومعجونها والأرز والبهارات والملح ونقلب 6 دقائق.
  add: [tomato 3 (مفرومة), tomato-paste 2 tbsp, short-grain-rice 400 g, cumin 1 tbsp, ground-dried-lime 1 tbsp, black-pepper 1 tsp, salt 2 tsp]
  timer: 6
  skill: [saute]
  cue: يتشرب الأرز العصارة.
- do: نغمس ورق العنب في ماء مغلي دقيقتين.
  group: للف والطبخ
  add: [vine-leaf 100, water]
  timer: 2
  skill: [blanch]
  cue: يلين ويتغير لونه.
- do: نضع ملعقة صغيرة ممتلئة من الحشوة في كل ورقة ونطويها مربعًا.
  skill: [stuff, roll-leaves]
- do: نملّح الريش ونفرشها في القدر ونرص فوقها الحبات ونثقلها بصحن. نذيب بقية الملح في المرق ونصبه مع عصير الليمون، ونطهو تحت الغطاء على نار هادئة 80 دقيقة.
  add: [lamb-chop 600 g, salt 1.5 tsp, meat-stock 1 l (غير مملح), lemon-juice 4 tbsp]
  timer: 80
  skill: [simmer]
  cue: يلين الورق وينضج الأرز.
