title: توشكا
aliases: [توشكا حلبية, Toshka]
about: رغيف مطاعم حلب، يُحشى بلحم حار وقشقوان ويُكبس على النار.
course: main
serves: 4
minutes: {prep: 15, cook: 20}
picture: sandwich golden triangle
steps:
- do: نخلط اللحم بالثوم ومعجون الفلفل والبهارات والملح.
  add: [minced-lamb 400 g, garlic 3 (مهروس), pepper-paste 1 tbsp, cumin 1 tsp, allspice 0.5 tsp, salt 0.75 tsp]
- do: نفتح الأرغفة ونمدّ داخلها طبقة رقيقة جدًا من اللحم، ثم نوزّع القشقوان.
  add: [pita 4, kashkaval 200 g or vegan-cheese]
- do: نحمّصها في مقلاتين على نار متوسطة 5 دقائق لكل وجه مع الكبس، ونبدأ بجهة اللحم.
  timer: 5
  skill: [toast]
  cue: يذوب الجبن ولا أثر للون الوردي.
