title: فالودة هندية
aliases: [فالودا, فلودة, Falooda]
about: كأس طبقات من شراب الورد والحليب والمثلجات، اشتهرت بها مقاهي مومباي.
course: drink
serves: 4
minutes: {prep: 10, cook: 4, wait: 20}
picture: cold-drink pink
steps:
- do: ننقع بذور الريحان في الماء 20 دقيقة ثم نصفيها.
  add: [basil-seed 1.5 tbsp, water 1 cup]
  wait: 20
  skill: [soak]
- do: نسلق شعيرية الأرز 4 دقائق ونبرّدها بالماء ونقصّها.
  add: [rice-vermicelli 50 g]
  timer: 4
  skill: [boil]
  cue: تلين تمامًا.
- do: نوزع في الكؤوس شراب الورد ثم البذور ثم الشعيرية، ونصب الحليب البارد ببطء.
  add: [rose-syrup 8 tbsp, milk 700 ml or coconut-milk]
  skill: [layer]
- do: نتوّجها بالآيس كريم والفستق.
  add: [ice-cream 240 g optional, pistachio 15 g optional]
