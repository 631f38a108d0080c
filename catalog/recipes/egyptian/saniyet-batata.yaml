title: صينية بطاطا بالقشطة
aliases: [طاجن بطاطا حلوة, Egyptian Sweet Potato Bake]
about: بطاطا الشتاء تُهرس بالحليب والسمن، وتُخبز حتى يتحمر وجهها.
course: sweet
serves: 6
minutes: {prep: 15, cook: 47}
equipment: [فرن, طاجن]
picture: tray-sweet orange
steps:
- do: نسلق البطاطا الحلوة مقشرة مقطعة 22 دقيقة ونصفيها.
  add: [sweet-potato 1 kg]
  timer: 22
  skill: [boil]
  cue: تتفتت بالشوكة.
- do: نهرسها مع السمن والحليب والسكر والفانيليا، ونضيف الزبيب.
  add: [ghee 2 tbsp or coconut-oil, milk 1 cup or coconut-milk, sugar 4 tbsp, vanilla 1 tsp, raisin 3 tbsp optional]
  skill: [mash]
- do: نفردها في الطاجن ونغطيها بالقشطة، ونخبزها في فرن مسخّن مسبقًا على 200 درجة 25 دقيقة.
  add: [qishta 170 g or coconut-cream]
  timer: 25
  skill: [bake]
  cue: يتحمر الوجه.
