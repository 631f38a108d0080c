title: بالوظة
aliases: [بلوظة, ألماظية, Egyptian Balouza]
about: حلوى قاهرية قديمة رجراجة من النشا والماء المعطر بالورد.
course: sweet
serves: 5
minutes: {prep: 5, cook: 10, wait: 180}
picture: pudding pink
steps:
- do: نذيب النشا والسكر في الماء البارد.
  add: [cornstarch 80 g, sugar 130 g, water 4 cup]
  skill: [whisk]
- do: نقلّبه على نار متوسطة 10 دقائق، ثم نضيف ماء الورد.
  add: [rose-water 1 tbsp]
  timer: 10
  skill: [thicken]
  cue: يصير ثخينًا شبه شفاف.
- do: نصبه في أطباق مبللة ونبرّده 3 ساعات.
  wait: 180
  skill: [set]
- do: نقلبه ونسقيه بشراب الورد وننثر الرمان.
  add: [rose-syrup 4 tbsp, pomegranate 0.5 optional]
