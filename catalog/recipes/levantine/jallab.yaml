title: جلاب
aliases: [شراب الجلاب, Jallab]
about: شراب رمضان في بيروت، من الدبس وماء الورد ويطفو عليه الصنوبر.
course: drink
labels: [ramadan]
serves: 4
minutes: {prep: 8, wait: 20}
picture: cold-drink dark
steps:
- do: ننقع الزبيب والصنوبر في قليل من الماء 20 دقيقة.
  add: [raisin 30 g, pine-nut 20 g optional, water]
  wait: 20
  skill: [soak]
- do: نذيب دبس العنب ودبس التمر في الماء البارد مع ماء الورد.
  add: [grape-molasses 5 tbsp, date-molasses 4 tbsp, water 3.5 cup, rose-water 1 tbsp]
  skill: [whisk]
- do: نصبّه على الثلج المجروش، وننثر الزبيب والصنوبر.
  add: [ice 16]
