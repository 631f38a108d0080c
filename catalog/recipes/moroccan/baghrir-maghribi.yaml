title: البغرير المغربي
aliases: [خرينكو, بغرير بالسميد, Moroccan Baghrir]
about: فطيرة الألف ثقب، تُخبز على وجه واحد وتشرب الزبدة والعسل.
course: breakfast
labels: [classic, ramadan, kids]
serves: 5
minutes: {prep: 10, cook: 30, wait: 30}
equipment: [خلاط, مقلاة غير لاصقة]
picture: pancakes cream disc
steps:
- do: نخلط السميد والدقيق والخميرة والسكر والملح والماء الدافئ في الخلاط حتى ينعم الخليط، ثم نخلط معه البيكنج باودر.
  add: [fine-semolina 300 g, flour 60 g, yeast 2 tsp, sugar 1 tsp, salt 0.75 tsp, water 620 ml, baking-powder 2 tsp]
  skill: [blend]
- do: نغطيه 30 دقيقة حتى تعلوه الفقاعات.
  wait: 30
  skill: [proof]
- do: نصب مغرفة في مقلاة على نار متوسطة، ونخبزها دقيقتين دون قلب، ولا نكدّس الفطائر وهي ساخنة.
  timer: 2
  skill: [griddle]
  cue: يمتلئ وجهها ثقوبًا ويجف.
- do: نسقيها بالزبدة الذائبة والعسل.
  add: [butter 60 g or olive-oil, honey 5 tbsp]
