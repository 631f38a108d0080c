title: براتا كيرلا
aliases: [بروتا مليباري, براتا الكافتيريا, Malabar Parotta]
about: خبز أبيض مورّق يُمطّ عجينه حتى يشف، نقله أهل كيرلا إلى كافتيريات الخليج.
course: bread
serves: 5
minutes: {prep: 50, cook: 32, wait: 135}
equipment: [صاج]
picture: flatbread golden spiral
steps:
- do: نعجن الدقيق والسكر والملح مع الحليب والماء عجنًا طويلًا حتى تصير العجينة مطاطية.
  add: [flour 500 g, sugar 1 tbsp, salt 1.25 tsp, milk 100 ml or water, water 200 ml]
  skill: [knead]
- do: نقسمها كرات وندهنها بسخاء بالزيت، ونغطيها ساعتين.
  add: [vegetable-oil 100 ml]
  wait: 120
- do: نبسط كل كرة على سطح مدهون بالزيت، ونمط أطرافها حتى نرى السطح من خلالها.
  skill: [stretch-dough]
- do: ندهنها بشيء من الزيت الذي ارتاحت فيه ونجمعها من طرف في ثنيات، ونلفها حلزونًا ونريحه 15 دقيقة.
  wait: 15
  skill: [laminate]
- do: نبسطه بالكف، ونخبزه مع السمن على نار متوسطة دقيقتين لكل وجه.
  add: [ghee 3 tbsp or vegetable-oil]
  timer: 2
  skill: [griddle]
  cue: يتبقّع بالذهبي.
- do: نكدّس الأرغفة دافئة ونصفقها من الجانبين لتنفصل طبقاتها.
