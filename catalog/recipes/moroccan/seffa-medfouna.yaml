title: السفة المدفونة بالدجاج
aliases: [الشعرية المدفونة, سفة بالشعرية, Seffa Medfouna]
about: قبة من شعيرية مفوّرة ثلاث مرات يُدفن تحتها دجاج بالزعفران.
course: main
labels: [classic, guests]
serves: 6
minutes: {prep: 40, cook: 125}
equipment: [كسكاس]
picture: couscous cream
steps:
- do: نطهو الدجاج مع البصل والزيت والبهارات والملح والماء في قدر مغطاة على نار هادئة 65 دقيقة، ونكشفه في آخرها، ثم ننزع عظمه.
  group: للدجاج
  add: [chicken-thigh 1 kg, onion 3 (مفروم), olive-oil 3 tbsp, ground-ginger 2 tsp, saffron pinch, cinnamon-stick 1, salt 1.25 tsp, water 200 ml]
  timer: 65
  skill: [stew]
  cue: ينفصل عن العظم ويثخن المرق.
- do: ندهن الشعيرية بالزيت، ونفوّرها في الكسكاس فوق ماء يغلي 20 دقيقة.
  group: للسفة
  add: [vermicelli 500 g, vegetable-oil 2 tbsp, water]
  timer: 20
  skill: [steam-couscous]
  cue: يصعد البخار من خلالها.
- do: نفرغها ونرشها بالماء والملح ونفككها، ثم نفوّرها 20 دقيقة.
  add: [water 300 ml, salt 1 tsp]
  timer: 20
  cue: تبدأ تلين.
- do: نرشها بالماء ثانية ونضيف الزبيب، ونفوّرها 20 دقيقة أخيرة.
  add: [water 200 ml, golden-raisin 100 g]
  timer: 20
  cue: تطرى وتبقى خيوطها منفصلة.
- do: نفركها بالزبدة، وندفن الدجاج ومرقه وسطها على شكل قبة، ونزينها بالسكر البودرة والقرفة واللوز.
  add: [butter 60 g or vegan-butter, powdered-sugar 4 tbsp, cinnamon 2 tsp, almond 100 g optional (محمص مجروش)]
