title: طاجن فول بالبيض
aliases: [فول بالبيض والسمنة, Baked Ful with Eggs]
about: طاجن السحور في خيام رمضان، فول بالسمن يُكسر فوقه البيض ويدخل الفرن.
course: breakfast
serves: 4
minutes: {prep: 8, cook: 20}
equipment: [فرن, طاجن]
picture: eggs brown
steps:
- do: نشوّح الثوم في السمن، ونضيف الفول والكمون والملح ونهرسه قليلًا على النار 5 دقائق.
  add: [garlic 2 (مهروس), ghee 2 tbsp or olive-oil, cooked-fava-bean 500 g, cumin 1 tsp, salt 0.5 tsp]
  timer: 5
  skill: [saute, mash]
  cue: يغلي الفول.
- do: ننقله إلى الطاجن ونحفر فيه حفرًا نكسر فيها البيض، ونرشه بالفلفل الأسود.
  add: [egg 4, black-pepper 0.25 tsp]
- do: نخبزه في فرن مسخّن مسبقًا على 200 درجة 15 دقيقة.
  timer: 15
  skill: [bake]
  cue: يتماسك البياض والصفار.
