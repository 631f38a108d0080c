title: قطايف بالجبنة
aliases: [قطايف بالجبن في الفرن, Cheese Qatayef]
about: قطايف بجبن محلّى تُحمَّر في الفرن بالسمن، كما تحبها بيوت فلسطين والأردن.
course: sweet
labels: [ramadan]
serves: 6
minutes: {prep: 20, cook: 20, wait: 180}
equipment: [فرن]
picture: fried-sweet golden crescent
steps:
- do: نقطّع الجبن شرائح رقيقة وننقعه في ماء بارد في الثلاجة 3 ساعات، ونبدّل الماء كل 30 دقيقة. نذوقه ونطيل النقع إن بقي مالحًا، ثم نعصره ونفتته.
  add: [akkawi 350 g or nabulsi, water]
  wait: 180
  skill: [soak]
- do: نخلطه بالسكر وماء الزهر، ونحشو به القطايف ونحكم إغلاقها.
  add: [sugar 1 tbsp, orange-blossom-water 1 tsp, qatayef 16]
  skill: [seal-pastry]
- do: ندهنها بالسمن، ونخبزها في فرن مسخَّن إلى 210 درجات 20 دقيقة ونقلبها مرة.
  add: [ghee 70 g]
  timer: 20
  skill: [bake]
  cue: تتقرمش وتتحمر.
- do: نسقيها بالقطر البارد ونقدّمها ساخنة.
  add: [sugar-syrup 1 cup]
