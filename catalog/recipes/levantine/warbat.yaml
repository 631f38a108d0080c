title: وربات بالقشطة
aliases: [شعيبيات, وربات, Warbat, Shaabiyat]
about: مثلثات مورّقة بالقشطة، تسمى في أريحا الإدلبية شعيبيات.
course: sweet
labels: [ramadan]
serves: 8
minutes: {prep: 35, cook: 35, wait: 60}
equipment: [فرن]
picture: layered-pastry golden triangle
steps:
- do: نحرّك الحليب والسميد والنشا والسكر على نار متوسطة 10 دقائق.
  group: للقشطة
  add: [milk 600 ml or oat-milk, fine-semolina 50 g, cornstarch 2 tbsp, sugar 2 tbsp]
  timer: 10
  skill: [thicken]
  cue: يثخن الخليط جدًا.
- do: نبرّده ساعة.
  wait: 60
  skill: [set]
- do: نرصّ رقائق الفيلو رزمتين وندهن كل رقاقة بالسمن، ثم نقطعها مربعات.
  group: للرقائق
  add: [filo 400 g, ghee 170 g or vegan-butter]
  skill: [filo]
- do: نضع ملعقة حشوة في كل مربع ونطويه مثلثًا، ونخبزها في فرن مسخَّن إلى 190 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: تتفتح الطبقات وتتحمر.
- do: نسقيها بالقطر البارد وننثر الفستق.
  add: [sugar-syrup 1.25 cup, pistachio 30 g optional]
