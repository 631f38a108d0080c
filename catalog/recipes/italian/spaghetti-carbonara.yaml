title: سباغيتي كاربونارا
aliases: [مكرونة كربونارا, باستا كاربونارا, Spaghetti Carbonara]
about: صلصتها في روما صفار وجبن بلا كريمة، وهي هنا باللحم البقري المقدد.
course: main
serves: 4
minutes: {prep: 10, cook: 25}
picture: long-pasta yellow
steps:
- do: نحمّر اللحم المقدد في زيت الزيتون على نار متوسطة 6 دقائق، ثم نطفئ النار.
  add: [beef-bacon 150 g (أصابع), olive-oil 2 tbsp]
  timer: 6
  skill: [brown]
  cue: تقرمش أطرافه.
- do: نخفق الصفار مع البيكورينو والفلفل حتى يصير معجونًا.
  add: [egg-yolk 6 (مبستر إن توفر), pecorino 80 g (مبشور ناعمًا), black-pepper 1 tsp]
  skill: [whisk]
- do: نسلق السباغيتي في ماء مغلي قليل الملح 9 دقائق، ونحتفظ ببعض ماء السلق.
  add: [spaghetti 400 g or gluten-free-pasta, water, salt]
  timer: 9
  skill: [boil-pasta]
  cue: تلين وتبقى متماسكة.
- do: نخفف خليط الصفار بمغرفة من ماء السلق، ونصبه مع السباغيتي في المقلاة، ونقلّب بلا توقف على أهدأ نار دقيقتين.
  timer: 2
  skill: [emulsify]
  cue: تثخن الصلصة وتلمع دون أن تتكتل.
