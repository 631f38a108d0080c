title: خبز رقاق إماراتي
aliases: [رقاق, رگاگ, خبز رخال, Regag]
about: رقائق تُمسح عجينتها على الصاج مسحًا، وتُحفظ جافة للثريد.
course: bread
serves: 6
minutes: {prep: 20, cook: 25, wait: 120}
equipment: [صاج]
picture: flatbread golden disc
steps:
- do: نخلط الدقيق والملح بالماء، ونضرب العجينة حتى تصير رخوة لزجة تمط.
  add: [whole-wheat-flour 400 g, salt 1 tsp, water 400 ml]
  skill: [knead]
- do: نغطيها ساعتين.
  wait: 120
- do: نمسح كتلة منها على صاج متوسط الحرارة بمكشطة لتبقى طبقة رقيقة جدًا، ونخبزها دقيقة دون قلب.
  timer: 1
  skill: [thin-batter]
  cue: تجف وترتفع أطرافها.
- do: نكشط الرغيف ونرفعه، ونمسح الصاج بقليل من الزيت قبل التالي.
  add: [vegetable-oil 1 tbsp]
