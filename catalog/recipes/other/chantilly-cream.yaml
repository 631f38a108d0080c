title: كريم شانتيه
aliases: [كريمة شانتيه, كريمة مخفوقة, كريمة تزيين الكيك, Chantilly Cream, Whipped Cream]
about: تكفي لتغطية كيكة صغيرة. تحتاج كريمة لا يقل دسمها عن 35%، وكل ما يلمسها بارد.
course: sweet
serves: 8
minutes: {prep: 8, wait: 15}
equipment: [مضرب كهربائي]
picture: pudding white
steps:
- do: نبرّد الوعاء ومضربي الخفق في الفريزر 15 دقيقة.
  wait: 15
- do: نصب الكريمة في الوعاء ونخفقها على سرعة متوسطة.
  add: [whipping-cream 400 ml or coconut-cream (باردة جدًا)]
  skill: [whip-cream]
  cue: تثخن ويترك المضرب فيها خطوطًا.
- do: ننخل فوقها السكر البودرة ونضيف الفانيليا، ونتابع الخفق ونتوقف فور تماسكها لئلا تتحبب.
  add: [powdered-sugar 40 g, vanilla 1 tsp]
  cue: تقف قمة ملساء على المضرب حين نرفعه.
- do: نزيّن بها فورًا، أو نحفظها مغطاة في الثلاجة ونستعملها في يومها.
