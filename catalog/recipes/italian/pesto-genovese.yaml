title: صلصة البيستو
aliases: [صوص البيستو, بيستو الريحان, Pesto Genovese]
about: صلصة جنوة النيئة، واسمها من الدق في هاون الرخام.
course: sauce
serves: 6
minutes: {prep: 20}
equipment: [هاون]
picture: sauce green
steps:
- do: ندق الثوم والصنوبر والملح حتى تصير معجونًا.
  add: [garlic 1, pine-nut 35 g or sunflower-seed, salt 0.25 tsp]
  skill: [pound]
- do: نضيف الريحان حفنة حفنة، ونسحقه بحركة دائرية حتى يسيل ماؤه الأخضر.
  add: [basil 80 g (أوراق طازجة مغسولة ومنشّفة)]
- do: نخلط البارميزان والبيكورينو ثم زيت الزيتون تدريجيًا. تُحفظ مغطاة في الثلاجة وتُستعمل خلال أيام قليلة.
  add: [parmesan 60 g or nutritional-yeast 3 tbsp, pecorino 25 g optional, olive-oil 110 ml]
