title: بطاطس بالفرن بإكليل الجبل
aliases: [بطاطا بالروزماري والثوم, Patate al Forno]
about: رفيقة كل شواء إيطالي، وقرمشتها من سلقها قليلًا قبل الفرن.
course: side
serves: 4
minutes: {prep: 10, cook: 50}
equipment: [فرن]
picture: fries golden square
steps:
- do: نسلق البطاطس في ماء مغلي 5 دقائق، ونصفيها ونهزها حتى تخشن أطرافها.
  add: [potato 1 kg (مكعبات), water]
  timer: 5
  skill: [blanch]
  cue: يلين سطحها فقط.
- do: نقلّبها في صينية مع زيت الزيتون والثوم وإكليل الجبل والملح.
  add: [olive-oil 5 tbsp, garlic 4 (بقشره), fresh-rosemary 3, salt 1 tsp]
- do: نشويها في فرن مسخّن مسبقًا على 210 درجات 40 دقيقة، ونقلّبها مرة.
  timer: 40
  skill: [roast]
  cue: تصير ذهبية مقرمشة.
