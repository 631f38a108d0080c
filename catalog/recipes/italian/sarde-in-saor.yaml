title: سردين البندقية بالبصل والخل
aliases: [سردين إن ساور, Sarde in Saor]
about: حفظ به بحارة البندقية سمكهم المقلي، وهو أطيب في اليوم التالي.
course: side
serves: 6
minutes: {prep: 20, cook: 40, wait: 1440}
picture: fillet golden
steps:
- do: نملّح السردين ونمرره في الدقيق، ونقليه في قليل من الزيت الساخن دقيقتين لكل وجه.
  add: [sardine 600 g (منظف بلا رؤوس), salt 1 tsp, flour 50 g or rice-flour, vegetable-oil 100 ml]
  timer: 2
  skill: [pan-fry]
  cue: يصير ذهبيًا.
- do: نذبّل البصل في زيت الزيتون على نار هادئة 20 دقيقة.
  add: [onion 600 g (شرائح), olive-oil 4 tbsp]
  timer: 20
  skill: [saute]
  cue: يطرى دون أن يتلون.
- do: نضيف الخل والسكر والزبيب والصنوبر ونغلي 4 دقائق.
  add: [grape-vinegar 150 ml, sugar 1 tbsp, raisin 40 g, pine-nut 25 g optional]
  timer: 4
  cue: تخف حدة الخل.
- do: نرتب السردين والبصل طبقات في وعاء زجاجي، ونبرّده 24 ساعة.
  wait: 1440
  skill: [layer]
