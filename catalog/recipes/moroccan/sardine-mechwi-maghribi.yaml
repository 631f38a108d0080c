title: سردين الصويرة المشوي
aliases: [سردين مشوي مغربي, Essaouira Grilled Sardines]
about: يُشوى على رصيف الميناء بقشره وملحه، فينسلخ الجلد عن لحم طري.
course: main
serves: 4
minutes: {prep: 20, cook: 8, wait: 15}
equipment: [شواية فحم, شبكة شواء]
picture: whole-fish brown
steps:
- do: ننزع أحشاء السردين ونترك قشره، ونغسله ونرشه بالملح ونتركه 15 دقيقة.
  add: [sardine 1.2 kg, salt 2 tsp]
  wait: 15
  skill: [clean-seafood]
- do: نصفّه في الشبكة ونشويه على جمر قوي 4 دقائق لكل وجه.
  timer: 4
  skill: [grill]
  cue: يتحمر الجلد وينفصل السمك عن شوكه.
- do: نقدمه مع الكمون والليمون والبصل.
  add: [cumin 2 tsp, lemon 2, red-onion 1 optional (شرائح)]
