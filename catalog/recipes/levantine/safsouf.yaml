title: صفصوف
aliases: [صفصوفة, تبولة الشتاء, Safsouf]
about: قريب التبولة في البقاع، يغلب فيه البرغل والحمص ويؤكل بورق الملفوف.
course: salad
serves: 5
minutes: {prep: 20, wait: 25}
picture: salad green
steps:
- do: ننقع البرغل في الماء وعصير الليمون 25 دقيقة.
  add: [fine-bulgur 170 g, water 0.5 cup, lemon-juice 5 tbsp]
  wait: 25
  skill: [soak]
- do: نفرم البقدونس والنعناع والبصل الأخضر.
  add: [parsley 1, mint 0.5, green-onion 4]
  skill: [chop]
- do: نخلط الجميع بالحمص وزيت الزيتون والبهار الحلو والملح، ونقدّمه مع ورق الملفوف.
  add: [cooked-chickpea 240 g, olive-oil 5 tbsp, allspice 0.5 tsp, salt 1 tsp, cabbage 200 g optional]
  skill: [dress]
