title: طمينة
aliases: [طمينة جزائرية, تقنتة, Tamina]
about: سميد محمص بالعسل والزبدة، يُقدّم في الجزائر للنفساء وفي المولد.
course: sweet
serves: 6
minutes: {prep: 5, cook: 13}
picture: pudding golden
steps:
- do: نحمّص السميد في مقلاة جافة على نار متوسطة 10 دقائق مع التحريك.
  add: [semolina 250 g]
  timer: 10
  skill: [toast]
  cue: يصير بلون الرمل.
- do: نذيب الزبدة مع العسل على نار هادئة 3 دقائق.
  add: [butter 120 g or vegan-butter, honey 170 g]
  timer: 3
  skill: [melt]
  cue: يمتزجان دون غليان.
- do: نقلّب فيهما السميد ونصبه في صحون، ونزيّنه بخطوط القرفة واللوز.
  add: [cinnamon 1 tsp, almond 20 g optional]
