title: تسقية بالزيت
aliases: [فتة بزيت, فتة الفقسة, Tisqiyeh]
about: فتة دمشقية بلا لبن، صلصتها الفقسة وهي زيت زيتون يُخفق حتى يبيضّ.
course: breakfast
labels: [ramadan]
serves: 4
minutes: {prep: 15, cook: 10}
equipment: [خلاط]
picture: fatteh cream
steps:
- do: نسخّن الحمص في الماء مع الملح 10 دقائق.
  add: [cooked-chickpea 500 g, water 3 cup, salt 1 tsp]
  timer: 10
  skill: [simmer]
  cue: يطرى جدًا.
- do: نقطّع الخبز في وعاء عميق، ونسقيه من ماء السلق حتى يلين.
  add: [pita 2 or gluten-free-bread 5 (يابس)]
- do: نذيب البيكربونات في الماء، ونصبّ عليه زيت الزيتون خيطًا رفيعًا والخلاط يدور حتى يبيضّ ويثخن، ثم نضيف الثوم ومغرفة من ماء السلق.
  add: [baking-soda 0.25 tsp, water 4 tbsp, olive-oil 120 ml, garlic 2 (مهروس)]
  skill: [emulsify]
- do: نقلّب الخبز والحمص بالصلصة، ونرشّ الكمون والفلفل الحلبي.
  add: [cumin 1 tsp, aleppo-pepper 0.5 tsp]
