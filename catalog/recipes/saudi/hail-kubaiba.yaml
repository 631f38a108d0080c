title: كبيبة حائل
aliases: [كبيبا حائل, كبيبة حايل, Hail Kubaiba]
about: ورق عنب يُطوى مربعات على أرز بالكمون واللومي، وهو أشهر أطباق حائل.
course: main
serves: 6
minutes: {prep: 65, cook: 95}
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
  add: [vine-leaf 60, water]
  timer: 2
  skill: [blanch]
  cue: يلين ويتغير لونه.
- do: نضع قليلًا من الحشوة في كل ورقة ونطويها مربعًا.
  skill: [stuff, roll-leaves]
- do: نفرش الريش في القدر ونرص فوقها الحبات ونثقلها بصحن. نصب المرق وعصير الليمون ونطهو تحت الغطاء على نار هادئة 80 دقيقة.
  add: [lamb-chop 600 g, meat-stock 1 l, lemon-juice 4 tbsp]
  timer: 80
  skill: [simmer]
  cue: يلين الورق وينضج الأرز.
