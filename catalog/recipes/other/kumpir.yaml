title: كومبير
aliases: [كمبير, بطاطس تركية محشوة, Kumpir]
about: حبة بطاطس ضخمة تُخفق في قشرتها بالزبدة والجبن، اشتهر بها حي أورتاكوي.
course: main
serves: 4
minutes: {prep: 15, cook: 75}
equipment: [فرن]
picture: stuffed yellow boat
steps:
- do: نغسل البطاطس ونثقبها، ونخبزها في فرن مسخّن على 210 درجات 75 دقيقة.
  add: [potato 1.4 kg (حبات كبيرة جدًا)]
  timer: 75
  skill: [bake]
  cue: تجف قشرتها ويلين قلبها.
- do: نشقها ونهرس لبها في مكانه مع الزبدة والجبن والملح حتى يمط.
  add: [butter 60 g or vegan-butter, kashkaval 160 g or vegan-cheese, salt 1 tsp]
  skill: [mash]
- do: نغطيها بالذرة والزيتون والمخلل والملفوف، ثم الكاتشب والمايونيز.
  add: [corn 120 g, green-olive 60 g (شرائح), pickled-cucumber 3, red-cabbage 100 g (مفروم رفيعًا), ketchup 3 tbsp, mayonnaise 3 tbsp optional]
