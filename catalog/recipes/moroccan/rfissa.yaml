title: الرفيسة بالدجاج والحلبة
aliases: [رفيسة مغربية, المدهوسة, Rfissa]
about: تُطبخ للنفساء وفي العقيقة، وهي مسمن مقطع يُسقى بمرق الدجاج والعدس والحلبة.
course: main
labels: [classic, guests]
serves: 6
minutes: {prep: 35, cook: 105, wait: 480}
equipment: [كسكاس]
picture: fatteh yellow
steps:
- do: ننقع الحلبة في ماء يغمرها 8 ساعات ثم نصفيها.
  add: [fenugreek-seed 2 tbsp, water]
  wait: 480
  skill: [soak]
- do: نقلّب الدجاج مع البصل وزيت الزيتون والبهارات والملح على نار متوسطة 15 دقيقة.
  add: [chicken 1.6 kg (أرباع), onion 4 (شرائح), olive-oil 5 tbsp, ras-el-hanout 1.5 tbsp, ground-ginger 2 tsp, turmeric 1 tsp, saffron pinch, salt 2.5 tsp]
  timer: 15
  skill: [brown]
  cue: يذبل البصل.
- do: نضيف الحلبة والعدس والكزبرة الخضراء والماء، ونطهو تحت الغطاء على نار هادئة 75 دقيقة.
  add: [brown-lentil 150 g, cilantro 0.5 (مفرومة), water 1.4 l]
  timer: 75
  skill: [stew]
  cue: ينفصل الدجاج عن العظم ويلين العدس.
- do: نمزّق المسمن قطعًا صغيرة ونبخّره 15 دقيقة، ونذيب السمن في المرق.
  add: [msemen 8, smen 1 tbsp optional]
  timer: 15
  skill: [steam]
  cue: يسخن المسمن ويطرى.
- do: نفرش المسمن في قصعة ونسقيه بالمرق، ونضع فوقه الدجاج والعدس والبصل.
