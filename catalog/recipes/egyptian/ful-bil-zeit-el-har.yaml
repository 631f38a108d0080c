title: فول بالزيت الحار
aliases: [فول العربية, فول بزيت الكتان, Ful with Flaxseed Oil]
about: طلب عربات الفول الأشهر، والزيت الحار فيه زيت بذر الكتان لا زيت الشطة.
course: breakfast
serves: 3
minutes: {prep: 5, cook: 6}
picture: beans brown
steps:
- do: نسخّن الفول مع الماء على نار متوسطة 6 دقائق.
  add: [cooked-fava-bean 500 g, water 0.25 cup]
  timer: 6
  cue: يغلي ويلين.
- do: نهرسه خشنًا مع الملح والكمون والشطة.
  add: [salt 0.5 tsp, cumin 1 tsp, chili-powder 0.25 tsp optional]
  skill: [mash]
- do: نغرفه ونصب عليه زيت بذر الكتان وعصير الليمون، ونقدّمه مع البصل الأخضر.
  add: [flaxseed-oil 3 tbsp, lemon-juice 1 tbsp, green-onion 3 optional]
