title: براج
aliases: [مبرجة, براج بالغرس, Bradj]
about: معيّنات سميد بالتمر تُخبز على الطاجين، ويُستقبل بها الربيع في الشرق الجزائري.
course: sweet
serves: 8
minutes: {prep: 30, cook: 25, wait: 20}
picture: biscuits golden diamond
steps:
- do: نبسّ السميد بالسمن والملح، ونجمعه بالماء دون عجن ونتركه 20 دقيقة.
  add: [semolina 500 g, ghee 140 g or olive-oil, salt 0.5 tsp, water 170 ml]
  wait: 20
  skill: [rub-in]
- do: نليّن معجون التمر بالزيت والقرفة والقرنفل.
  add: [date-paste 300 g, vegetable-oil 1 tbsp, cinnamon 1 tsp, ground-clove pinch]
- do: نبسط العجين قرصين بينهما طبقة التمر، ونسوّيها بسمك سنتيمتر ونصف ونقطعها معيّنات.
- do: نخبزها في مقلاة ثقيلة على نار دون المتوسطة 6 دقائق لكل وجه.
  timer: 6
  skill: [griddle]
  cue: تتحمر وتجف جوانبها.
