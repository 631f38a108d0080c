title: باذنجان مقلي بالخل والثوم
aliases: [بتنجان مقلي بالدقة, Egyptian Fried Eggplant with Garlic]
about: طبق مطاعم الفول، يُسقى ساخنًا بدقة الخل فيتشربها.
course: side
labels: [classic]
serves: 4
minutes: {prep: 15, cook: 20, wait: 20}
picture: vegetables brown disc
steps:
- do: نقطّع الباذنجان حلقات ونملّحه، ونتركه 20 دقيقة ثم نجففه.
  add: [eggplant 800 g, salt 1 tsp]
  wait: 20
- do: نقليه في زيت غزير على 180 درجة 3 دقائق لكل وجه، ونقلي بعده الفلفل الحار مشقوقًا.
  add: [vegetable-oil, green-chili 4]
  timer: 3
  skill: [deep-fry]
  cue: يصير بنيًا ذهبيًا.
- do: ندق الثوم والكمون ونخلطهما بالخل وعصير الليمون، ونصبها عليه وننثر البقدونس.
  add: [garlic 5, cumin 1 tsp, vinegar 3 tbsp, lemon-juice 1 tbsp, parsley 2 tbsp]
  skill: [pound]
