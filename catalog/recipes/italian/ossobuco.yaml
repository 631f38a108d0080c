title: أوسو بوكو
aliases: [اوسوبوكو, موزة العجل بالنخاع, Ossobuco]
about: معناه العظم المثقوب، ويُختم في ميلانو ببشر الليمون والثوم والبقدونس.
course: main
serves: 4
minutes: {prep: 20, cook: 130}
picture: stew brown disc
steps:
- do: نشق غشاء اللحم من الأطراف، ونملّحه ونمرره في الدقيق، ونحمّره في زيت الزيتون على نار متوسطة عالية 4 دقائق لكل وجه ونرفعه.
  add: [beef-shank 1.3 kg (شرائح عجل بالعظم), salt 1.5 tsp, flour 30 g or rice-flour, olive-oil 4 tbsp]
  timer: 4
  skill: [sear]
  cue: تتكون قشرة بنية.
- do: نشوّح البصل والجزر والكرفس على نار متوسطة 8 دقائق.
  add: [onion 1 (مفروم), carrot 1 (مفروم), celery 1 (مفروم)]
  timer: 8
  skill: [saute]
  cue: تلين الخضار.
- do: نعيد اللحم ونضيف معجون الطماطم والمرق، ونطهو مغطى على نار هادئة 110 دقائق، ونقلبه مرة برفق.
  add: [tomato-paste 1 tbsp, meat-stock 500 ml]
  timer: 110
  skill: [braise]
  cue: يكاد اللحم ينفصل عن العظم.
- do: نفرم البقدونس والثوم مع بشر الليمون وننثرها عليه.
  add: [parsley 3 tbsp, garlic 1, lemon-zest 2 tsp]
