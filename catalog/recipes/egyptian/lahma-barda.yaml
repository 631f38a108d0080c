title: لحمة باردة
aliases: [عرق تربيانكو, روستو مصري, Egyptian Cold Roast Beef]
about: عرق لحم يُغرز بالثوم والجزر ويُقطّع باردًا شرائح رقيقة لموائد العزائم.
course: main
labels: [guests]
serves: 8
minutes: {prep: 25, cook: 145, wait: 240}
equipment: [خلاط]
picture: roast brown
steps:
- do: نثقب اللحم ونغرز فيه الثوم وأصابع الجزر، ونربطه بالخيط وندعكه بالملح والفلفل الأسود.
  add: [beef-roast 1.5 kg, garlic 8, carrot 2, twine, salt 2.5 tsp, black-pepper 1.5 tsp]
- do: نحمّره في الزيت على نار عالية 10 دقائق من كل جوانبه.
  add: [vegetable-oil 3 tbsp]
  timer: 10
  skill: [sear]
  cue: تتكون قشرة بنية.
- do: نضيف البصل والكرفس وورق الغار والماء، ونغطيه على نار هادئة 130 دقيقة ونقلبه أحيانًا.
  add: [onion 3 (أرباع), celery 1, bay-leaf 2, water 3 cup]
  timer: 130
  skill: [braise]
  cue: يدخل السيخ بسهولة.
- do: نبرّد اللحم ومرقه في الثلاجة 4 ساعات، ثم ننزع الخيط ونقطّع اللحم رقيقًا.
  wait: 240
- do: نرفع ورق الغار ونطحن المرق بخضاره، ونغليه 5 دقائق ونصبه على الشرائح.
  timer: 5
  cue: تصير صلصة ناعمة.
