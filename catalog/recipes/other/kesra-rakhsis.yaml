title: كسرة رخساس
aliases: [كسرة جزائرية, رخسيس, أغروم, Kesra Rakhsis]
about: قرص سميد بالزيت يُخبز على الطاجين في شرق الجزائر.
course: bread
serves: 6
minutes: {prep: 20, cook: 20, wait: 20}
picture: flatbread golden
steps:
- do: نفرك السميد بالزيت والملح والخميرة.
  add: [semolina 500 g, olive-oil 100 ml, salt 1.5 tsp, yeast 0.5 tsp]
- do: نعجنه بالماء الدافئ حتى ينعم، ونقسمه كرتين نغطيهما 20 دقيقة.
  add: [water 220 ml]
  wait: 20
  skill: [knead]
- do: نبسط كل كرة قرصًا بسمك سنتيمتر ونثقبه بالشوكة.
- do: نخبزه في مقلاة ثقيلة على نار متوسطة 5 دقائق لكل وجه ونديره باستمرار.
  timer: 5
  skill: [griddle]
  cue: يتحمر وتجف حافته.
