title: سوان بابدي
aliases: [سون بابري, باتيسا, Soan Papdi]
about: مكعبات من خيوط سكر مسحوب، تتفتت رقائق عند أول قضمة.
course: sweet
serves: 10
minutes: {prep: 50, cook: 30, wait: 60}
equipment: [ميزان حرارة, بساط سيليكون, قفازات للحرارة]
picture: sweet-bites yellow threads
steps:
- do: نحمّص دقيق الحمص والدقيق في السمن على نار هادئة 15 دقيقة، ونضيف الهيل ونبقيه دافئًا في صينية.
  add: [chickpea-flour 110 g, flour 110 g, ghee 150 g, ground-cardamom 0.5 tsp]
  timer: 15
  skill: [toast]
  cue: يصير معجونًا أشقر عطرًا.
- do: نغلي السكر والماء والجلوكوز دون تحريك 14 دقيقة.
  add: [sugar 300 g, water 120 ml, glucose-syrup 40 g]
  timer: 14
  skill: [sugar-stages]
  cue: يبلغ 130 درجة وتصير قطرته كرة صلبة في الماء البارد.
- do: نصبه على البساط ونطويه بملعقة حتى يتماسك ويُحتمل بالقفاز، ثم نمطه ونطويه حتى يفتح لونه ونصله حلقة.
- do: نغمر الحلقة في الخليط الدافئ، ونمطها ونلويها ونطويها على نفسها مرارًا حتى تصير خيوطًا كالشعر.
  skill: [stretch-dough]
- do: نضغط الخيوط برفق في قالب فوق الفستق، ونتركها ساعة ثم نقطعها.
  add: [pistachio 25 g optional]
  wait: 60
