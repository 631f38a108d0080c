title: كبة الموصل
aliases: [كبة موصلية, كبة مصلاوية, Kubbat Mosul]
about: قرص عريض من طبقتين رقيقتين من البرغل والجريش، تتباهى الموصليات برقته واتساعه.
course: main
serves: 6
minutes: {prep: 75, cook: 45, wait: 60}
equipment: [مفرمة لحم, شوبك]
picture: pie brown disc
steps:
- do: نغسل البرغل والجريش ونبللهما بالماء ونتركهما 30 دقيقة.
  add: [fine-bulgur 2 cup, cracked-wheat 1 cup (ناعم), water 1.5 cup]
  wait: 30
- do: نفرمهما مرتين مع اللحم البقري والملح، ونعجن بيد مبللة حتى تتماسك عجينة ملساء.
  add: [minced-beef 350 g (بلا دهن), salt 1.5 tsp]
  skill: [knead]
- do: نخلط لحم الغنم بالبصل والبهارات والملح واللوز.
  add: [minced-lamb 500 g, onion 2 (مفروم ومعصور), mixed-spice 1 tbsp, salt 1 tsp, sliced-almond 40 g optional]
- do: نفرد العجينة بين طبقتي نايلون أقراصًا بسمك 3 مم، ونغطي قرصًا بالحشوة ثم بقرص آخر، ونطرد الهواء ونلحم الحافة.
  add: [cling-film]
  skill: [shape-kibbeh, roll-dough]
- do: نجمّد الأقراص 30 دقيقة ليسهل حملها.
  wait: 30
- do: ننزع النايلون ونسلق كل قرص في قدر عريض فيه ماء يغلي بهدوء 12 دقيقة.
  timer: 12
  cue: يطفو القرص وتبلغ حشوته 74 درجة.
- do: نصفيه ونحمّره في الزيت 3 دقائق لكل وجه.
  add: [vegetable-oil 4 tbsp]
  timer: 3
  cue: يصير ذهبيًا.
