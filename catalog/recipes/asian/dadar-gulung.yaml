title: دادار غولونغ
aliases: [كريب الباندان بجوز الهند, Dadar Gulung]
about: رقائق خضراء من أسواق جاوة تُلف على جوز هند مطبوخ بسكر النخيل.
course: sweet
serves: 5
minutes: {prep: 25, cook: 26}
equipment: [خلاط]
picture: rolls green
steps:
- do: نطهو جوز الهند وسكر النخيل والماء على نار هادئة 7 دقائق.
  add: [coconut 180 g (طازج مبشور), palm-sugar 100 g, water 70 ml]
  timer: 7
  cue: يتشرب القطر.
- do: نطحن ورق الباندان مع الماء ونصفيه، ونخفقه بالدقيق والبيض وحليب جوز الهند والملح.
  add: [pandan-leaf 6, water 150 ml, flour 130 g or gluten-free-flour, egg 1, coconut-milk 160 ml, salt 0.25 tsp]
  skill: [mix-batter]
- do: نصب طبقة رقيقة في مقلاة ممسوحة بالزيت ونديرها، ونطهوها على وجه واحد دقيقتين.
  add: [vegetable-oil 2 tsp]
  timer: 2
  skill: [griddle]
  cue: يجف سطحها دون أن تتحمر.
- do: نحشو كل رقاقة ونثني جانبيها ونلفها.
