title: فيتوتشيني ألفريدو على طريقة روما
aliases: [فوتشيني الفريدو, مكرونة بالزبدة والبارميزان, Fettuccine Alfredo]
about: اشتهر بها مطعم ألفريدو دي ليليو في روما، وأصلها زبدة وجبن بلا كريمة.
course: main
labels: [classic, kids]
serves: 4
minutes: {prep: 10, cook: 15}
picture: long-pasta cream
steps:
- do: ندفئ وعاء واسعًا ونوزع فيه الزبدة.
  add: [butter 100 g (طرية مقطعة)]
- do: نسلق الفيتوتشيني في ماء مغلي مملح 7 دقائق، ونحتفظ ببعض ماء السلق.
  add: [fettuccine 400 g or gluten-free-pasta, water, salt]
  timer: 7
  skill: [boil-pasta]
  cue: تلين وتبقى متماسكة.
- do: ننقلها إلى الوعاء مع مغرفة من ماء السلق، وننثر البارميزان تدريجيًا ونحن نقلّب بقوة، ثم نرش الفلفل.
  add: [parmesan 150 g (مبشور ناعمًا), black-pepper pinch]
  skill: [emulsify]
  cue: تتكون صلصة بيضاء ناعمة.
