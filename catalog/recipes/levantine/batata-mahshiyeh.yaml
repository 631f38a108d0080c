title: بطاطا محشية باللحم والصنوبر
aliases: [بطاطا محشية شامية, Batata Mahshiyeh]
about: حبات بطاطا مجوفة تُحمَّر ثم تُخبز في مرق الطماطم.
course: main
serves: 5
minutes: {prep: 45, cook: 65}
equipment: [فرن, حفارة كوسا]
picture: stuffed red oval
steps:
- do: نقشّر البطاطس ونحفرها.
  add: [potato 1.5 kg (صغيرة)]
  skill: [core]
- do: نحمّر اللحم والبصل مع الصنوبر والبهارات والملح 10 دقائق، ونحشو به الحبات.
  add: [minced-beef 350 g, onion 1 (مفروم), pine-nut 30 g optional, seven-spice 1.5 tsp, salt 0.75 tsp]
  timer: 10
  skill: [brown, stuff]
  cue: لا أثر للون الوردي.
- do: نحمّرها في الزيت 8 دقائق ونصفّها في صينية.
  add: [vegetable-oil 5 tbsp]
  timer: 8
  skill: [pan-fry]
  cue: تصير ذهبية.
- do: نذيب معجون الطماطم والملح في الماء ونصبّه، ونغطيها بورق الألمنيوم ونخبزها في فرن مسخَّن إلى 200 درجة 45 دقيقة.
  add: [tomato-paste 3 tbsp, salt 1 tsp, water 3 cup, foil]
  timer: 45
  skill: [bake]
  cue: تدخلها السكين بسهولة.
