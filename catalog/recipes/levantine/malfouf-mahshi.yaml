title: ملفوف محشي شامي
aliases: [يخنة ملفوف, يخنا, محشي ملفوف بالثوم والليمون, Malfouf]
about: لفائف ملفوف بالأرز واللحم، تُطبخ في الشام بالثوم والليمون والكمون بلا طماطم.
course: main
serves: 6
minutes: {prep: 65, cook: 85}
picture: rolls cream finger
steps:
- do: ننزع قلب الملفوف ونسلق أوراقه على دفعات في ماء مغلي 4 دقائق، ثم نزيل عروقها.
  add: [cabbage 2 kg, water]
  timer: 4
  skill: [blanch]
  cue: تنثني الورقة دون أن تنكسر.
- do: نخلط الأرز المغسول باللحم والزيت والبهارات والملح.
  add: [short-grain-rice 300 g, minced-lamb 400 g, olive-oil 2 tbsp, allspice 1.5 tsp, cumin 2 tsp, salt 1.5 tsp]
- do: نقطع الأوراق بحجم الكف، ونحشوها ونلفها أصابع.
  skill: [stuff, roll-leaves]
- do: نفرش العروق في القدر ونرصّ اللفائف وبينها الثوم، ونضيف الماء والملح ونطهوها مثقّلة بصحن ومغطاة على نار هادئة 55 دقيقة.
  add: [garlic 20, water 3.5 cup, salt 1 tsp]
  timer: 55
  skill: [simmer]
  cue: ينضج الأرز ولا أثر للون الوردي.
- do: نضيف عصير الليمون والنعناع المجفف ونتابع 10 دقائق.
  add: [lemon-juice 100 ml, dried-mint 1 tbsp]
  timer: 10
  cue: يطرى الملفوف تمامًا.
