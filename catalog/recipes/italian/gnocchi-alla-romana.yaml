title: نيوكي السميد الروماني
aliases: [أقراص السميد بالجبن, Gnocchi alla Romana]
about: أقراص من السميد والحليب تُحمّر في الفرن، ولا بطاطس فيها.
course: main
serves: 4
minutes: {prep: 20, cook: 35, wait: 45}
equipment: [فرن]
picture: tray-bake golden disc
steps:
- do: نغلي الحليب مع الملح وجوزة الطيب، وننثر السميد ونحن نخفق، ونحرك على نار هادئة 8 دقائق.
  add: [milk 1 l, salt 1 tsp, nutmeg pinch, semolina 250 g]
  timer: 8
  skill: [simmer]
  cue: يثخن وينفصل عن الجوانب.
- do: نبعده عن النار ونخلط فيه الصفار والبارميزان، ونمده بسمك 1.5 سم على صينية مبللة ونبرّده 45 دقيقة.
  add: [egg-yolk 2, parmesan 60 g]
  wait: 45
  skill: [set]
- do: نقطعه دوائر ونصفّها متراكبة في صينية مدهونة ببعض الزبدة، وندهنها بالباقي ونرش البيكورينو.
  add: [butter 60 g (مذابة), pecorino 40 g]
- do: نخبزها في فرن مسخّن مسبقًا على 210 درجات 22 دقيقة.
  timer: 22
  skill: [bake]
  cue: تتحمر الحواف.
