title: مدقوقة التمر
aliases: [مدگوگة, مدكوكة, Madgooga]
about: تمر يابس يُدق مع السمسم في الجاون الخشبي، من مؤونة الشتاء في العراق.
course: sweet
serves: 8
minutes: {prep: 20, cook: 5}
picture: sweet-bites brown ball
steps:
- do: نحمّص السمسم على نار متوسطة 5 دقائق ونعزل ربعه.
  add: [sesame 120 g]
  timer: 5
  skill: [toast]
  cue: يصير ذهبيًا.
- do: ندق التمر مع باقي السمسم والجوز والهيل حتى يتماسك.
  add: [date 400 g (منزوع النوى), walnut 60 g optional, ground-cardamom 0.5 tsp]
  skill: [pound]
- do: نليّنه بالطحينة ونكوّره، وندحرجه في السمسم المعزول.
  add: [tahini 2 tbsp]
  skill: [shape-balls]
