title: شربة بر بالحليب
aliases: [شربة بيضاء, شوربة قمح يمنية, Yemeni Wheat and Milk Soup]
about: شربة رمضان الحلوة في صنعاء، من البر المجروش والحليب.
course: soup
labels: [classic, ramadan]
serves: 6
minutes: {prep: 5, cook: 70, wait: 120}
picture: porridge white
steps:
- do: ننقع الجريش ساعتين ونصفيه.
  add: [cracked-wheat 200 g]
  wait: 120
  skill: [soak]
- do: نطهوه في الماء مع القرفة والملح مغطى على نار هادئة 55 دقيقة، ونحركه أحيانًا.
  add: [water 1.25 l, cinnamon-stick 1, salt 0.5 tsp]
  timer: 55
  skill: [simmer]
  cue: تتفتح الحبات.
- do: نضيف الحليب والسكر ونحرك 15 دقيقة، ثم نضيف السمن.
  add: [milk 3 cup or oat-milk, sugar 5 tbsp, ghee 1 tbsp optional]
  timer: 15
  skill: [simmer]
  cue: تثخن وتغلف الملعقة.
