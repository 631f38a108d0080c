title: مانتي أرمني
aliases: [منتي حلبي, مانتي بالفرن, Armenian Manti]
about: قوارب صغيرة مفتوحة من مطبخ أرمن حلب وبيروت، تُحمَّص ثم تُسقى بالمرق.
course: main
serves: 5
minutes: {prep: 75, cook: 37, wait: 40}
equipment: [فرن, شوبك]
picture: dumplings golden boat
steps:
- do: نعجن الدقيق والملح بالماء والزيت، ونريحها 40 دقيقة.
  group: للعجين
  add: [flour 300 g, salt 0.5 tsp, water 155 ml, vegetable-oil 2 tbsp]
  wait: 40
  skill: [knead]
- do: نخلط اللحم بالبصل والبهار الحلو والملح.
  group: للحشوة
  add: [minced-beef 350 g, onion 1 (مبشور ومعصور), allspice 1 tsp, salt 0.75 tsp]
- do: نرقّ العجينة ونقطعها مربعات صغيرة، ونضع على كل مربع كرة حشوة ونقرص طرفيه قاربًا.
  skill: [roll-dough, pleat-dumplings]
- do: نرصّها في صينية وندهنها بالزبدة، ونخبزها في فرن مسخَّن إلى 200 درجة 27 دقيقة.
  add: [butter 40 g or olive-oil]
  timer: 27
  skill: [bake]
  cue: تتحمر ولا أثر للون الوردي.
- do: نذيب معجون الطماطم في المرق الساخن ونصبّه، ونعيدها إلى الفرن 10 دقائق.
  group: للتقديم
  add: [tomato-paste 1 tbsp, chicken-stock 2 cup]
  timer: 10
  cue: تتشرب معظم السائل.
- do: نقدّمها بالزبادي المخفوق بالثوم ونرشّ السماق.
  add: [yogurt 400 g or soy-yogurt, garlic 2 (مهروس), sumac 2 tsp]
