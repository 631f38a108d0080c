title: تييلا الأرز والبطاطس وبلح البحر
aliases: [صينية أرز باري, Tiella Barese]
about: طاجن من باري تُرص طبقاته نيئة وتنضج معًا في الفرن.
course: main
serves: 6
minutes: {prep: 40, cook: 65}
equipment: [فرن]
picture: tray-bake golden
steps:
- do: نفرك بلح البحر وننزع خيوطه ونرمي المكسور، ونفتحه في قدر مغطى على نار عالية 4 دقائق. ننزع الصدفة الفارغة ونصفي ماءه.
  add: [mussel 1 kg]
  timer: 4
  skill: [clean-seafood]
  cue: تنفتح الأصداف، ونرمي المغلق.
- do: نتبل البطاطس والبصل والطماطم بالثوم والبقدونس وزيت الزيتون والملح، ونفرش نصفها في طاجن.
  add: [potato 700 g (شرائح رقيقة), onion 2 (شرائح), tomato 3 (شرائح), garlic 3 (مفروم), parsley 4 tbsp, olive-oil 6 tbsp, salt 1 tsp]
- do: نصفّ بلح البحر وننثر فوقه الأرز ثم بقية الخضار. نصب ماءه والماء من الجانب، ونرش البيكورينو والبقسماط.
  add: [arborio-rice 300 g, water 600 ml, pecorino 50 g optional, breadcrumb 30 g optional]
  skill: [layer]
- do: نخبزه في فرن مسخّن مسبقًا على 190 درجة 60 دقيقة، مغطى في نصفها الأول.
  timer: 60
  skill: [bake]
  cue: يتشرب الأرز السائل وتتحمر البطاطس.
