title: محلبية يمنية
aliases: [محلبية حمراء, Yemeni Mahalabia]
about: تُلوَّن محلبية رمضان في اليمن بشراب الورد وتُطيَّب بالهيل.
course: sweet
labels: [ramadan]
serves: 6
minutes: {prep: 5, cook: 12, wait: 180}
picture: pudding pink
steps:
- do: نذيب النشا والسكر في الحليب البارد.
  add: [cornstarch 70 g, sugar 80 g, milk 1 l or coconut-milk]
  skill: [whisk]
- do: نحركه على نار متوسطة 12 دقيقة، ثم نضيف الهيل وشراب الورد.
  add: [ground-cardamom 0.5 tsp, rose-syrup 3 tbsp]
  timer: 12
  skill: [thicken]
  cue: يغلي ويغلف الملعقة.
- do: نصبه في أطباق وننثر جوز الهند، ونبرّده 3 ساعات.
  add: [desiccated-coconut 2 tbsp]
  wait: 180
  skill: [set]
