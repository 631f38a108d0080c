title: كنافة بلدي
aliases: [كنافة يدوي باللبن, كنافة الفرن البلدي, Baladi Kunafa]
about: خيوط غليظة تُرش من كوز مثقوب على صاج ساخن في رمضان، وتؤكل بالسمن والحليب.
course: sweet
serves: 6
minutes: {prep: 40, cook: 30, wait: 30}
equipment: [كوز كنافة أو قارورة رفيعة الفتحة, مقلاة واسعة]
picture: tray-sweet cream threads
steps:
- do: نخفق الدقيق والنشا والملح بالماء والزيت، ونصفي الخليط ونريحه 30 دقيقة.
  add: [flour 250 g, cornstarch 60 g, salt 0.25 tsp, water 400 ml, vegetable-oil 1 tbsp]
  wait: 30
  skill: [mix-batter]
- do: نُنزل الخليط خيوطًا دائرية على مقلاة متوسطة الحرارة، ونجمعها متى جفت ونغطيها بفوطة، ونكرر حتى ينفد.
  skill: [thin-batter]
  cue: تنفصل الخيوط وحدها وهي بيضاء.
- do: نقلّب الخيوط في السمن على نار متوسطة 8 دقائق.
  add: [ghee 70 g or vegan-butter]
  timer: 8
  skill: [toast]
  cue: تصفرّ أطرافها.
- do: نضيف السكر والحليب الساخن، ونغطيها على نار هادئة 4 دقائق، ثم ننثر الزبيب.
  add: [sugar 100 g, milk 1.5 cup, raisin 3 tbsp optional]
  timer: 4
  cue: تلين وتتشرب الحليب.
