title: كبة أرنبية
aliases: [أرنبية, كبة بالطحينة, Kibbeh Arnabiyeh]
about: طبق بيروت الشتوي، كبة في صلصة طحينة تُحمَّض بالنارنج وحمضيات الموسم، ولا أرنب فيه.
course: main
serves: 6
minutes: {prep: 70, cook: 145, wait: 20}
equipment: [فرن, محضّرة طعام]
picture: stew cream oval
steps:
- do: نسلق الموزات في الماء مع القرفة في قدر مغطاة على نار هادئة 90 دقيقة، ثم نقطّع لحمها.
  add: [lamb-shank 800 g, water 1.75 l, cinnamon-stick 1]
  timer: 90
  skill: [simmer]
  cue: ينفصل عن العظم.
- do: نغسل البرغل ونتركه رطبًا 20 دقيقة، ثم نطحنه مع اللحم المفروم النيء والبهارات والملح وندعكه.
  group: للكبة
  add: [fine-bulgur 250 g, minced-beef 300 g (بلا دهن), kibbeh-spice 2 tsp, salt 1 tsp]
  wait: 20
  skill: [knead]
- do: نشكّل أقراصًا طويلة مجوفة ونغلقها فارغة، ونخبزها مدهونة بالزيت في فرن مسخَّن إلى 200 درجة 15 دقيقة.
  add: [vegetable-oil 2 tbsp]
  timer: 15
  skill: [shape-kibbeh, bake]
  cue: تتماسك وتتورد.
- do: نذبّل البصل في الزيت 10 دقائق.
  group: للصلصة
  add: [onion 3 (شرائح), vegetable-oil 2 tbsp]
  timer: 10
  skill: [saute]
  cue: يلين تمامًا.
- do: نخفق الطحينة بعصير النارنج واليوسفي والملح ونصف ماء السلق، ونصبّها على البصل ونحرّك على نار هادئة 30 دقيقة.
  add: [tahini 400 g, bitter-orange 5, mandarin 4, salt 1.5 tsp]
  timer: 30
  skill: [simmer]
  cue: تثخن وتظهر لمعة على سطحها.
- do: نضيف لحم الموزات والكبة والحمص ونطهو 12 دقيقة.
  add: [cooked-chickpea 240 g]
  timer: 12
  cue: لا أثر للون الوردي في الكبة.
