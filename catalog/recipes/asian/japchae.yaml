title: جابتشي
aliases: [تشابتشي, نودلز زجاجية كورية, Japchae]
about: طبق الأعياد الكورية، شعيريته من نشا البطاطا الحلوة.
course: main
serves: 4
minutes: {prep: 25, cook: 17}
picture: noodles brown
steps:
- do: نسلق الشعيرية الزجاجية 7 دقائق ومعها السبانخ في آخرها، ونصفيهما ونقصهما.
  add: [glass-noodle 250 g (كورية غليظة), spinach 150 g]
  timer: 7
  skill: [boil-pasta]
  cue: تشف وتصير مطاطية.
- do: نشوّح البصل والجزر والفطر في الزيت 4 دقائق ونرفعها.
  add: [onion 1 (شرائح), carrot 1 (عيدان), mushroom 150 g (شرائح), vegetable-oil 2 tbsp]
  timer: 4
  skill: [saute]
  cue: تلين دون أن تتحمر.
- do: نشوّح اللحم والثوم 4 دقائق.
  add: [beef-steak 200 g (عيدان), garlic 3]
  timer: 4
  cue: يتحمر اللحم.
- do: نقلّب الكل دافئًا بصلصة الصويا والسكر وزيت السمسم والسمسم.
  add: [soy-sauce 4 tbsp or coconut-aminos, sugar 2 tbsp, sesame-oil 2 tbsp or vegetable-oil, sesame 1 tbsp optional]
