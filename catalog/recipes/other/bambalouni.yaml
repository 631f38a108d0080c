title: بمبالوني
aliases: [بامبالوني, بمبلوني سيدي بوسعيد, Bambalouni]
about: حلقة عجين مقلية تُمرّغ في السكر، ارتبطت بأزقة سيدي بوسعيد.
course: sweet
serves: 6
minutes: {prep: 20, cook: 20, wait: 90}
picture: fried-sweet golden ring
steps:
- do: نضرب الدقيق والخميرة والملح بالماء الدافئ حتى تصير عجينة رخوة مطاطة.
  add: [flour 350 g, yeast 1.5 tsp, salt 0.75 tsp, water 280 ml]
  skill: [knead]
- do: نغطيها 90 دقيقة حتى تمتلئ بالفقاعات.
  wait: 90
  skill: [proof]
- do: نأخذ قطعة بيد مبللة بالماء ونثقبها ونوسّعها، ونقليها في زيت غزير على 180 درجة دقيقتين لكل وجه.
  add: [vegetable-oil]
  timer: 2
  skill: [deep-fry]
  cue: تنتفخ وتصير ذهبية.
- do: نصفيها ونمرّغها ساخنة في السكر.
  add: [sugar 100 g]
