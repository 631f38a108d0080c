title: كفتة بالبطاطا والبندورة
aliases: [كفتة بالصينية, صينية كفتة لبنانية, كفتة بالفرن, صينية كفتة بالبطاطس, كفتة وبطاطا, Kafta bil Saniyeh]
about: أقراص كفتة بالبقدونس تتناوب في الصينية مع شرائح البطاطا والطماطم.
course: main
labels: [classic]
serves: 5
minutes: {prep: 25, cook: 65}
equipment: [فرن]
picture: tray-bake red disc
steps:
- do: نخلط اللحم بالبصل والبقدونس والبهارات والملح، ونشكّله أقراصًا.
  add: [minced-beef 700 g, onion 1 (مبشور), parsley 1 (مفروم), seven-spice 2 tsp, salt 1.25 tsp]
  skill: [shape-balls]
- do: نقطّع البطاطس شرائح رقيقة والطماطم دوائر، ونصفّهما بالتناوب مع الأقراص.
  add: [potato 4, tomato 4]
  skill: [chop, layer]
- do: نذيب معجون الطماطم والملح في الماء وزيت الزيتون ونصبّه، ثم نغطي بورق الألمنيوم ونخبز في فرن مسخَّن إلى 200 درجة 45 دقيقة.
  add: [tomato-paste 2 tbsp, salt 1 tsp, water 1.5 cup, olive-oil 2 tbsp, foil]
  timer: 45
  skill: [bake]
  cue: تلين البطاطس.
- do: نكشف الصينية ونتابع 20 دقيقة.
  timer: 20
  cue: يتحمر الوجه ولا أثر للون الوردي.
