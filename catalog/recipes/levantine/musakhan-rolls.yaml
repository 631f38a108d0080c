title: لفائف المسخن
aliases: [مسخن رول, رولات مسخن, Musakhan Rolls]
about: حشوة المسخن ملفوفة في خبز الشراك لتؤكل باليد.
course: side
labels: [ramadan]
serves: 6
minutes: {prep: 25, cook: 38}
equipment: [فرن]
picture: rolls golden finger
steps:
- do: نذبّل البصل في زيت الزيتون على نار هادئة 20 دقيقة.
  add: [onion 5 (مفروم), olive-oil 150 ml]
  timer: 20
  skill: [saute]
  cue: يشفّ ويحلو.
- do: نضيف الدجاج والسماق والبهار الحلو والملح ونقلّب 3 دقائق، ثم نصفي الزيت ونحتفظ به.
  add: [cooked-chicken 500 g (مفتت), sumac 3 tbsp, allspice 1 tsp, salt 1.25 tsp]
  timer: 3
  cue: يتلون الخليط بالسماق.
- do: نقطع خبز الصاج أرباعًا، ونلف فيه الحشوة وندهنه بالزيت المصفى.
  add: [saj-bread 4]
- do: نخبزها في فرن مسخَّن إلى 200 درجة 15 دقيقة.
  timer: 15
  skill: [bake]
  cue: تتقرمش وتتحمر.
