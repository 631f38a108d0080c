title: نشا بالزعفران
aliases: [نشاء خليجي, نشا بحريني, Gulf Saffron Nasha]
about: حلوى خفيفة بلا حليب، تُقدَّم دافئة في رمضان وفي البرد.
course: sweet
serves: 4
minutes: {prep: 5, cook: 14}
picture: pudding yellow
steps:
- do: نذيب النشا في الماء البارد مع السكر والزعفران.
  add: [cornstarch 60 g, water 3 cup, sugar 130 g, saffron pinch]
  skill: [whisk]
- do: نحركه على نار متوسطة 14 دقيقة.
  timer: 14
  skill: [thicken]
  cue: يصير شفافًا ثخينًا.
- do: نضيف الهيل وماء الورد ونصبه في أوعية.
  add: [ground-cardamom 0.5 tsp, rose-water 2 tbsp]
