title: قشد
aliases: [قشد ملكي, قشدة التمر, Qishd]
about: تمر يُقلَّب مع دقيق البر والزبدة، يُؤكل ساخنًا في شتاء نجد.
course: sweet
serves: 6
minutes: {prep: 10, cook: 18}
picture: porridge brown
steps:
- do: نحمّص الدقيق على نار هادئة 8 دقائق.
  add: [whole-wheat-flour 120 g]
  timer: 8
  skill: [toast]
  cue: تفوح رائحته.
- do: نضيف الزبدة والتمر والهيل، ونقلب 8 دقائق.
  add: [butter 100 g or vegan-butter, date 400 g (منزوع النوى), ground-cardamom 1 tsp]
  timer: 8
  skill: [melt]
  cue: يلين التمر ويتغلف.
- do: نضيف القشطة ونقلب دقيقتين.
  add: [qishta 120 g or coconut-cream]
  timer: 2
  cue: يصير طريًا.
