title: طعمية سودانية
aliases: [طعمية كبكبي, طعمية بالشبت, Sudanese Taamiya]
about: تُصنع من الكبكبي، أي الحمص، وتُعطّر بالشبت وتُقلى أقراصًا صغيرة.
course: side
serves: 5
minutes: {prep: 25, cook: 20, wait: 720}
equipment: [محضر طعام]
picture: fritters golden disc
steps:
- do: ننقع الحمص 12 ساعة ونصفيه جيدًا.
  add: [chickpea 350 g]
  wait: 720
- do: نفرمه نيئًا دون سلق مع البصل والثوم والشبت والفلفل والكزبرة والملح حتى يتماسك.
  add: [onion 1, garlic 5, dill 1, green-chili 1, coriander 2 tsp, salt 1.5 tsp]
- do: نخلط فيه البيكربونات ونشكّله أقراصًا صغيرة رقيقة.
  add: [baking-soda 0.5 tsp]
- do: نقليها على دفعات في زيت غزير على 175 درجة 5 دقائق.
  add: [vegetable-oil]
  timer: 5
  skill: [deep-fry]
  cue: تصير ذهبية والقرص ناضج من الداخل.
