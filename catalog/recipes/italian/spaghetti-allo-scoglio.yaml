title: سباغيتي بثمار البحر
aliases: [مكرونة سي فود, باستا فواكه البحر, Spaghetti allo Scoglio]
about: معنى اسمها سباغيتي الصخرة، نسبة إلى صخور الشاطئ التي يُجمع منها بلح البحر.
course: main
serves: 4
minutes: {prep: 30, cook: 30}
picture: long-pasta orange
steps:
- do: نفرك بلح البحر وننزع خيوطه ونرمي المكسور، وننظف الحبار ونقطعه حلقات، ونقشر الروبيان.
  add: [mussel 600 g, squid 300 g, shrimp 300 g]
  skill: [clean-seafood]
- do: نطهو بلح البحر في قدر مغطى على نار عالية 5 دقائق، ونصفي ماءه ونحتفظ به.
  timer: 5
  skill: [steam]
  cue: تنفتح الأصداف، ونرمي المغلق.
- do: نقلّب الثوم في زيت الزيتون، ونضيف الحبار والطماطم وماء بلح البحر، ونطهو على نار متوسطة 12 دقيقة.
  add: [garlic 3 (مفروم), olive-oil 4 tbsp, cherry-tomato 300 g (أنصاف)]
  timer: 12
  skill: [simmer]
  cue: تذبل الطماطم وتصير صلصة.
- do: نسلق السباغيتي في ماء مغلي قليل الملح 7 دقائق.
  add: [spaghetti 350 g or gluten-free-pasta, water, salt]
  timer: 7
  skill: [boil-pasta]
  cue: تنثني وفي قلبها قساوة.
- do: نضيفها إلى الصلصة مع الروبيان ونقلّب 4 دقائق، ثم نضيف بلح البحر والبقدونس.
  add: [parsley 3 tbsp (مفروم)]
  timer: 4
  cue: يصير الروبيان ورديًا معتمًا.
