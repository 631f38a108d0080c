title: كبة السراي
aliases: [كبة برغل عراقية, كبة مسلوقة بغدادية, Kubbat al-Saray]
about: كبة برغل كبيرة تُقدّم في مرقها، وتحمل اسم سوق السراي قرب شارع المتنبي.
course: main
serves: 6
minutes: {prep: 60, cook: 45, wait: 60}
equipment: [مفرمة لحم]
picture: meatballs brown dome
steps:
- do: نبلل البرغل والجريش بالماء ونتركهما 30 دقيقة.
  add: [fine-bulgur 1.5 cup, cracked-wheat 1.5 cup (ناعم), water 1.5 cup]
  wait: 30
- do: نفرمهما مع اللحم البقري والملح مرتين ونعجنها جيدًا.
  add: [minced-beef 300 g (بلا دهن), salt 1.5 tsp]
- do: نقلّب لحم الغنم واللية والبصل مع البهارات والملح 15 دقيقة، ونضيف الزبيب واللوز.
  add: [minced-lamb 500 g, tail-fat 60 g, onion 3 (مفروم ناعمًا), mixed-spice 1 tbsp, salt 1 tsp, raisin 40 g, almond 40 g optional]
  timer: 15
  cue: لا أثر للون الوردي.
- do: نبرّد الحشوة 30 دقيقة حتى يجمد دهنها.
  wait: 30
- do: نجوّف قطعًا بحجم البرتقالة ونحشوها، ونغلقها قبابًا بلا شقوق.
  skill: [shape-kibbeh]
- do: نغلي المرق مع معجون الطماطم والملح، ونسلق فيه الكبة بهدوء 25 دقيقة ونقدّمها مع قليل منه.
  add: [meat-stock 2 l, tomato-paste 1 tbsp, salt 1 tsp]
  timer: 25
  cue: تطفو وقشرتها ناضجة من الداخل.
