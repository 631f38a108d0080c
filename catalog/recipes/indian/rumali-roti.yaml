title: خبز رومالي
aliases: [رومالي روتي, خبز المنديل, Rumali Roti]
about: خبز برقة المنديل ومنه اسمه، يُخبز على ظهر مقلاة مقلوبة.
course: bread
serves: 4
minutes: {prep: 35, cook: 10, wait: 120}
equipment: [صاج محدب, نشابة]
picture: flatbread cream
steps:
- do: نعجن نوعي الدقيق والملح مع الحليب والزيت حتى تصير العجينة طرية شديدة المرونة.
  add: [flour 240 g, whole-wheat-flour 60 g, salt 0.75 tsp, milk 210 ml or water 190 ml, vegetable-oil 1 tbsp]
  skill: [knead]
- do: نقسمها كرات صغيرة ونغطيها ساعتين.
  wait: 120
- do: نعفّر الكرة بالدقيق ونفردها رقيقة، ثم نديرها على ظهر الكفين ونمطها حتى تشف.
  add: [flour 30 g (للفرد)]
  skill: [stretch-dough]
- do: نرش الصاج الساخن بقليل من الماء، ونبسط عليه الرغيف دقيقة ونقلبه في منتصفها، ثم نطويه في فوطة.
  timer: 1
  skill: [griddle]
  cue: تظهر فقاعات صغيرة ويبقى طريًا.
