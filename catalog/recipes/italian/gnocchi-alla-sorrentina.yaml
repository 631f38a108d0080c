title: نيوكي سورينتينا بالفرن
aliases: [نيوكي بالطماطم والموزاريلا, Gnocchi alla Sorrentina]
about: يُخبز في سورينتو في أوانٍ فخارية صغيرة حتى يمط جبنه.
course: main
serves: 4
minutes: {prep: 10, cook: 35}
equipment: [فرن]
picture: tray-bake red oval
steps:
- do: نقلّب الثوم في زيت الزيتون، ونضيف الطماطم المصفاة والريحان والملح ونطهو على نار متوسطة 15 دقيقة.
  add: [garlic 2 (مفروم), olive-oil 3 tbsp, passata 600 g, basil 10 g, salt 0.75 tsp]
  timer: 15
  skill: [reduce]
  cue: تثخن الصلصة.
- do: نسلق النيوكي في ماء مغلي دقيقتين وننشله إلى الصلصة.
  add: [gnocchi 800 g, water]
  timer: 2
  skill: [boil]
  cue: يطفو على السطح.
- do: نضعه في طاجن طبقتين مع الموزاريلا والبارميزان، ونخبز في فرن مسخّن مسبقًا على 230 درجة 12 دقيقة.
  add: [fresh-mozzarella 250 g or vegan-cheese (مصفاة), parmesan 50 g optional]
  timer: 12
  skill: [bake]
  cue: يذوب الجبن وتغلي الأطراف.
