title: بيتزا ديافولا الحارة
aliases: [بيتزا بالسلامي الحار, بيتزا ببروني, بيتزا بيبروني, Pizza Diavola]
about: معنى اسمها الشيطانة لحرارتها، وهي هنا بالسلامي البقري.
course: main
serves: 2
minutes: {prep: 15, cook: 18}
equipment: [فرن]
picture: pizza red disc
steps:
- do: نخلط الطماطم المصفاة بالفلفل المجروش وزيت الزيتون والملح.
  add: [passata 180 g, chili-flakes 1 tsp, olive-oil 1 tbsp, salt 0.25 tsp]
- do: نفرد العجينة أقراصًا قطرها 28 سم، ونوزع الصلصة ثم الموزاريلا ثم السلامي البقري.
  add: [pizza-dough 500 g (بحرارة الغرفة), mozzarella 200 g or vegan-cheese, salami 100 g or pepperoni (شرائح رقيقة)]
  skill: [roll-dough]
- do: نخبز كل قرص على صينية ساخنة في فرن مسخّن مسبقًا على 250 درجة 9 دقائق، ونزينه بالريحان.
  add: [basil 5 g]
  timer: 9
  skill: [bake]
  cue: تتجعد الشرائح وتتحمر الحافة.
