title: حسوة السميد بالنافع
aliases: [الحريرة البيضاء, حساء السميدة, Moroccan Semolina Soup]
about: حساء الصباح وعيد المولد، يُعطَّر باليانسون ويؤكل مع التمر أو العسل.
course: soup
serves: 4
minutes: {prep: 5, cook: 20}
picture: soup white
steps:
- do: نذرّ السميد في الماء الساخن مع الملح ونحن نحرّك، ونطهوه على نار هادئة 15 دقيقة.
  add: [semolina 120 g, water 900 ml, salt 1 tsp]
  timer: 15
  skill: [simmer]
  cue: تنتفخ حباته.
- do: نضيف الحليب واليانسون والزبدة، ونحرّك 5 دقائق.
  add: [milk 450 ml or oat-milk, anise 1.5 tsp, butter 25 g or olive-oil 2 tbsp]
  timer: 5
  cue: يغلّف الحساء الملعقة.
- do: نقدمه ساخنًا مع التمر.
  add: [date 8 optional]
