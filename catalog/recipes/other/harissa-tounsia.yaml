title: هريسة تونسية حارة
aliases: [هريسة عربي, هريسة دياري, Tunisian Harissa]
about: معجون الفلفل المجفف بالثوم والكروية، سجّلته اليونسكو تراثًا تونسيًا.
course: sauce
serves: 20
minutes: {prep: 25, wait: 45}
equipment: [محضر طعام, قفازات]
picture: sauce red
steps:
- do: ننزع أعناق الفلفل وبذوره بالقفازات، وننقعه في ماء ساخن 45 دقيقة.
  add: [dried-chili 150 g (كبير الحجم)]
  wait: 45
- do: نعصره جيدًا ونطحنه مع الثوم والكراوية والكزبرة والملح حتى يصير معجونًا.
  add: [garlic 10, caraway 1 tbsp, coriander-seed 1 tbsp, salt 3 tsp]
  skill: [blend]
- do: نكبسه في مرطبان ونغطيه بزيت الزيتون، ونحفظه في الثلاجة حتى أسبوع ونجمّد الزائد.
  add: [olive-oil 5 tbsp]
