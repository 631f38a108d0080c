title: فرخة محشية بالأرز والكبد
aliases: [فراخ محشية مصرية, دجاجة بلدي محشية, Egyptian Stuffed Chicken]
about: دجاجة تُحشى أرزًا بالكبد والقوانص، وتُسلق قبل التحمير ليكون معها مرق.
course: main
labels: [guests]
serves: 4
minutes: {prep: 35, cook: 110}
equipment: [فرن, إبرة طبخ]
picture: roast golden
steps:
- do: نشوّح البصل والكبدة والقوانص في السمن 8 دقائق.
  group: للحشو
  add: [onion 1 (مفروم), chicken-liver 100 g (مقطعة), chicken-gizzard 80 g (مفرومة), ghee 2 tbsp or vegetable-oil]
  timer: 8
  skill: [saute]
  cue: يذهب لونها الأحمر.
- do: نضيف الأرز والماء والملح والبهارات، ونغطيه 10 دقائق.
  add: [short-grain-rice 1 cup, water 1 cup, salt 1 tsp, mixed-spice 1 tsp]
  timer: 10
  cue: يجف الماء والأرز في نصف نضجه.
- do: نحشو الدجاجة في بطنها وتحت جلد الصدر دون كبس، ونخيط الفتحتين، ونحفظ ما فاض من الحشو في الثلاجة.
  group: للدجاجة
  add: [chicken 1.5 kg, twine]
  skill: [stuff-whole]
- do: نسلقها في الماء مع البصل والهيل والملح في قدر مغطاة على نار هادئة 65 دقيقة.
  add: [water 2.5 l, onion 1, cardamom 4, salt 2 tsp]
  timer: 65
  skill: [simmer]
  cue: يبلغ الفخذ ووسط الحشو 74 درجة.
- do: ندهنها بالسمن ومعجون الطماطم، ونحمّرها في فرن مسخّن مسبقًا على 220 درجة 20 دقيقة ثم ننزع الخيط.
  add: [ghee 1 tbsp or vegetable-oil, tomato-paste 1 tbsp]
  timer: 20
  skill: [roast]
  cue: يتحمر الجلد.
- do: في الأثناء نطهو ما فاض من الحشو مع مغرفة من مرقها مغطى على نار هادئة 15 دقيقة، ونقدّمه حولها.
  timer: 15
  cue: يتشرب الأرز المرق وينضج.
