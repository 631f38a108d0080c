title: أوريكيتي بالبروكلي
aliases: [باستا الآذان الصغيرة, مكرونة بالبروكلي, Orecchiette with Broccoli]
about: آذان صغيرة من السميد تشكلها نساء باري القديمة أمام أبواب بيوتهن.
course: main
serves: 4
minutes: {prep: 60, cook: 20, wait: 30}
picture: short-pasta green
steps:
- do: نعجن السميد بالماء الدافئ حتى تصير العجينة ملساء قاسية، ونغطيها 30 دقيقة.
  add: [fine-semolina 400 g, water 200 ml]
  wait: 30
  skill: [knead]
- do: نفتلها حبالًا بسمك 1 سم ونقطعها قطعًا صغيرة. نسحب كل قطعة بطرف سكين على لوح خشب، ثم نقلبها على الإبهام.
  skill: [fresh-pasta]
- do: نقلّب الثوم والأنشوجة والفلفل المجروش في زيت الزيتون على نار هادئة 3 دقائق.
  add: [garlic 3 (شرائح), anchovy 5 optional, chili-flakes 0.5 tsp, olive-oil 5 tbsp]
  timer: 3
  skill: [saute]
  cue: يصفرّ الثوم.
- do: نسلق البروكلي مع الأوريكيتي في ماء مغلي مملح 7 دقائق، ثم نقلّبهما في الزيت مع قليل من ماء السلق.
  add: [broccoli 600 g (زهرات صغيرة), salt]
  timer: 7
  skill: [boil-pasta]
  cue: ينضج العجين ويتفتت البروكلي.
