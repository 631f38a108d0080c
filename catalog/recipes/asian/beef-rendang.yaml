title: رندانغ اللحم
aliases: [ريندانج, رندانق, Beef Rendang]
about: طبق العيد عند المينانغ في سومطرة، يُطهى حتى يجف حليبه ويُقلى اللحم في دهنه.
course: main
serves: 6
minutes: {prep: 30, cook: 185}
equipment: [خلاط]
picture: curry dark
steps:
- do: نطحن الشالوت والثوم والفلفل الأحمر والزنجبيل والخولنجان والكزبرة المطحونة والكركم.
  add: [shallot 10, garlic 6, red-chili 8, ginger 30 g, galangal 35 g, coriander 1 tbsp, turmeric 1 tsp]
  skill: [blend]
- do: نحمّص جوز الهند المبشور 5 دقائق وندقه.
  add: [desiccated-coconut 50 g]
  timer: 5
  skill: [toast]
  cue: يصير بنيًا.
- do: نطهو اللحم مع المعجون وحليب جوز الهند والماء وعشبة الليمون وورق الليمون والملح، مكشوفًا على نار هادئة 150 دقيقة مع التحريك أحيانًا، ونزيد ماء ساخنًا إن جف قبل أن يطرى.
  add: [stewing-beef 1 kg, coconut-milk 800 ml, water 250 ml, lemongrass 2, lime-leaf 5, salt 2 tsp]
  timer: 150
  skill: [braise]
  cue: يطرى اللحم وينفصل الدهن.
- do: نضيف جوز الهند المحمص ونقلّب برفق على نار هادئة 30 دقيقة.
  timer: 30
  skill: [bhuna]
  cue: يصير بنيًا داكنًا بلا مرق.
