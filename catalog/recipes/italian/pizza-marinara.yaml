title: بيتزا مارينارا
aliases: [بيتزا بدون جبن, Pizza Marinara]
about: من أقدم أنواع بيتزا نابولي، لا جبن فيها ولا شيء من البحر رغم اسمها.
course: main
serves: 2
minutes: {prep: 15, cook: 16, wait: 60}
equipment: [فرن]
picture: pizza red
steps:
- do: نترك العجينة مغطاة خارج الثلاجة ساعة، ونسخن الفرن على 260 درجة وفيه صينية مقلوبة.
  add: [pizza-dough 500 g]
  wait: 60
- do: نقسمها ونفردها بالأصابع أقراصًا قطرها 28 سم.
  skill: [roll-dough]
- do: نوزع الطماطم المملحة، ثم الثوم والأوريغانو وزيت الزيتون.
  add: [canned-tomato 250 g (مهروسة), salt 0.5 tsp, garlic 3 (شرائح رقيقة), oregano 2 tsp, olive-oil 3 tbsp]
- do: نخبز كل قرص على الصينية الساخنة 8 دقائق.
  timer: 8
  skill: [bake]
  cue: تتحمر الحافة ويجف القاع.
