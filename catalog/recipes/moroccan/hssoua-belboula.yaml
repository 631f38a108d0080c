title: حسوة البلبولة بالحليب
aliases: [حساء الشعير المغربي, دشيشة بالحليب, Hssoua Belboula]
about: حساء أبيض من دشيشة الشعير، يناوب الحريرة على مائدة رمضان.
course: soup
labels: [ramadan]
serves: 4
minutes: {prep: 5, cook: 40}
picture: soup white
steps:
- do: نغسل الشعير المجروش، ونطهوه مع الماء وزيت الزيتون والملح على نار هادئة 35 دقيقة مع التحريك أحيانًا.
  add: [barley-grit 150 g, water 1.1 l, olive-oil 2 tbsp, salt 1.25 tsp]
  timer: 35
  skill: [simmer]
  cue: يطرى ويثخن.
- do: نضيف الحليب والزبدة والكمون، ونحرّك 5 دقائق.
  add: [milk 450 ml or oat-milk, butter 15 g optional, cumin 0.5 tsp]
  timer: 5
  cue: يعود إلى غليان خفيف.
