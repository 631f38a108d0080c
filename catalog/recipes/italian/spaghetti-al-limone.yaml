title: سباغيتي بالليمون
aliases: [باستا الليمون, Spaghetti al Limone]
about: من ساحل أمالفي حيث يُزرع الليمون العطري على مدرجات فوق البحر.
course: main
serves: 4
minutes: {prep: 10, cook: 20}
picture: long-pasta yellow
steps:
- do: نذيب الزبدة مع بشر الليمون على نار هادئة دقيقتين.
  add: [butter 60 g or olive-oil, lemon-zest 1 tbsp]
  timer: 2
  skill: [melt]
  cue: تفوح رائحة الليمون.
- do: نسلق السباغيتي في ماء مغلي مملح 8 دقائق.
  add: [spaghetti 400 g or gluten-free-pasta, water, salt]
  timer: 8
  skill: [boil-pasta]
  cue: تلين وفي قلبها قساوة.
- do: نقلّبها في الزبدة مع مغرفتين من ماء السلق دقيقتين.
  timer: 2
  cue: يثخن السائل.
- do: نطفئ النار ونضيف عصير الليمون والبارميزان والريحان والفلفل ونقلّب.
  add: [lemon-juice 4 tbsp, parmesan 70 g optional, basil 10 g, black-pepper 0.25 tsp]
