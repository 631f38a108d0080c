title: ناعم رمضان
aliases: [ناعم, جرادق, Naem]
about: رقائق مقلية كبيرة تُخطط بالدبس، ولا تُباع في دمشق إلا في رمضان.
course: sweet
labels: [ramadan]
serves: 6
minutes: {prep: 35, cook: 10, wait: 750}
equipment: [شوبك]
picture: fried-sweet golden disc
steps:
- do: نعجن الدقيق والملح بالماء عجينة قاسية، ونريحها 30 دقيقة.
  add: [flour 250 g, salt 0.25 tsp, water 135 ml]
  wait: 30
  skill: [knead]
- do: نرقّها أقراصًا رقيقة كالورق بقطر المقلاة.
  skill: [roll-dough]
- do: ننشرها على قماش نظيف 12 ساعة حتى تجف.
  wait: 720
- do: نقلي كل قرص في زيت حرارته 190 درجة دقيقة على الأكثر.
  add: [vegetable-oil]
  timer: 1
  skill: [deep-fry]
  cue: يتمدد وتملؤه الفقاعات.
- do: نخطط وجهها بدبس العنب.
  add: [grape-molasses 6 tbsp or date-molasses]
