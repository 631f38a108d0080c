title: عثملية
aliases: [عصملية, عثملية بالقشطة, Osmalieh]
about: قرصان من الكنافة المحمصة بينهما قشطة باردة.
course: sweet
labels: [ramadan]
serves: 8
minutes: {prep: 20, cook: 25, wait: 30}
equipment: [فرن, صينيتان قطر كل منهما 24 سم]
picture: tray-sweet golden threads
steps:
- do: نفكك الكنافة ونقلّبها بالسمن، ونكبسها في صينيتين متساويتين.
  add: [kunafa 400 g, ghee 160 g (سائل)]
- do: نخبزها في فرن مسخَّن إلى 190 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: تصير ذهبية حتى وسطها.
- do: نصفي السمن الزائد ونتركها تبرد 30 دقيقة.
  wait: 30
- do: نمدّ القشطة بين القرصين، ونزيّن بالفستق ومربى الورد، ونسقي بالقطر عند التقديم.
  add: [qishta 500 g, pistachio 40 g optional, rose-jam 1 tbsp optional, sugar-syrup 1 cup]
  skill: [layer]
