title: خبز مرقوق
aliases: [خبز شراك, خبز الصاج, Markook, Shrak]
about: خبز يُلوَّح بين الذراعين حتى يشفّ، ويُخبز على صاج محدب.
course: bread
serves: 8
minutes: {prep: 50, cook: 20, wait: 90}
equipment: [صاج, شوبك]
picture: flatbread golden disc
steps:
- do: نعجن نوعي الدقيق والخميرة والملح بالماء حتى تصير العجينة مطاطة.
  add: [bread-flour 350 g, whole-wheat-flour 150 g, yeast 0.5 tsp, salt 1.5 tsp, water 320 ml]
  skill: [knead]
- do: نقسمها كرات صغيرة ونتركها مغطاة 90 دقيقة.
  wait: 90
  skill: [proof]
- do: نرقّ كل كرة على دقيق الذرة، ثم نمطّها على ظهر اليدين حتى تكاد تشفّ.
  add: [cornmeal 4 tbsp]
  skill: [stretch-dough]
- do: نبسطها على صاج شديد السخونة ونخبزها دقيقة، ثم نكدّس الأرغفة تحت فوطة.
  timer: 1
  skill: [griddle]
  cue: تظهر فقاعات وبقع بنية.
