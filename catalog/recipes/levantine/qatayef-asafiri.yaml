title: قطايف عصافيري
aliases: [عصافيري بالقشطة, Qatayef Asafiri]
about: قطايف صغيرة لا تُقلى، تُغلق إلى نصفها وتُملأ بالقشطة.
course: sweet
labels: [ramadan]
serves: 6
minutes: {prep: 20}
picture: pancakes cream triangle
steps:
- do: نطوي كل قرص قطايف ونضغط حافته إلى المنتصف ليصير قمعًا.
  add: [qatayef 24 (صغيرة)]
- do: نخلط القشطة بماء الزهر ونملأ بها الأقماع.
  add: [qishta 350 g, orange-blossom-water 1 tsp]
- do: نغمس الطرف المفتوح في الفستق، ونقدّمها باردة مع القطر.
  add: [pistachio 50 g optional (مطحون), sugar-syrup 0.5 cup]
