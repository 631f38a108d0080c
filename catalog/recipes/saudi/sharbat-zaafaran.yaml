title: شربت زعفران
aliases: [شربت بحريني, شربت بيذان, Gulf Saffron Sharbat]
about: شراب الأعراس والمواليد في البحرين والكويت، وتسبح فيه بذور الريحان.
course: drink
serves: 6
minutes: {prep: 8, cook: 6, wait: 120}
picture: cold-drink yellow
steps:
- do: نغلي الماء والسكر والزعفران والهيل 6 دقائق.
  add: [water 2 cup, sugar 180 g, saffron pinch, cardamom 4]
  timer: 6
  skill: [syrup]
  cue: يصير أصفر قويًا.
- do: نصفيه ونضيف الماء البارد وماء الورد وبذور الريحان، ونبرّده ساعتين.
  add: [water 1 l, rose-water 4 tbsp, basil-seed 1 tbsp]
  wait: 120
- do: نقدمه مع الثلج واللوز.
  add: [ice 12, sliced-almond 2 tbsp optional]
