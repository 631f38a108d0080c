title: هنكار بيندي
aliases: [خنكار بكندي, إعجاب السلطان, Hunkar Begendi]
about: لحم مطبوخ فوق هريس باذنجان مدخن بالحليب، من مطبخ القصر العثماني.
course: main
serves: 4
minutes: {prep: 25, cook: 110}
picture: stew cream
steps:
- do: نحمّر اللحم والبصل في الزيت، ونضيف الطماطم ومعجون الطماطم والماء والملح ونغطيه على نار هادئة 80 دقيقة.
  add: [lamb 600 g (مكعبات), onion 1 (مفروم), olive-oil 2 tbsp, tomato 2 (مقشرة ومفرومة), tomato-paste 1 tbsp, water 2 cup, salt 1 tsp]
  timer: 80
  cue: يلين وتثخن صلصته.
- do: نشوي الباذنجان على اللهب 15 دقيقة، ثم نقشّره ونفرمه.
  add: [eggplant 3]
  timer: 15
  skill: [char]
  cue: يتفحم قشره وينهار لبه.
- do: نقلّب الدقيق في الزبدة حتى يشقرّ، ونضيف الحليب مع الخفق ثم الباذنجان والجبن والملح، ونطبخه 8 دقائق.
  add: [flour 2 tbsp or rice-flour, butter 40 g, milk 1.5 cup, kashkaval 60 g, salt 0.5 tsp]
  timer: 8
  skill: [roux]
  cue: يصير هريسًا ناعمًا.
- do: نفرشه في الصحن ونغرف اللحم في وسطه.
