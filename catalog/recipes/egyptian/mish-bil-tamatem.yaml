title: مش بالطماطم والزيت
aliases: [جبنة قديمة بالطحينة, Egyptian Mish with Tomato]
about: جبن البلاص المعتق يُخفف بالزيت والطماطم، ويؤكل مع الفطير المشلتت.
course: breakfast
serves: 6
minutes: {prep: 10}
picture: dip orange
steps:
- do: نهرس المش مع الجبن القريش لتخف ملوحته.
  add: [mish 120 g, areesh 120 g]
  skill: [mash]
- do: نقلّب فيه الزيت والطحينة وعصير الليمون.
  add: [vegetable-oil 3 tbsp, tahini 2 tbsp optional, lemon-juice 1 tbsp]
- do: نضيف الطماطم والفلفل الحار مفرومين.
  add: [tomato 2, green-chili 1]
  skill: [chop]
